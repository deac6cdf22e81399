import * as yup from 'yup';
import { choice, exactText, id, text } from '../fields';
import { pagingFields } from '../pagingFields';
import { SUBJECT_TYPES } from './types';

export const MAX_MESSAGE_LENGTH = 2000;

export const messageBodySchema = yup.object({ body: text(1, MAX_MESSAGE_LENGTH).required() });

export const messageSchema = messageBodySchema.shape({
  conversationId: id().required(),
  clientId: exactText().min(1).max(128).nullable(),
});

export const conversationSchema = yup.object({
  userId: id().required(),
  subjectType: choice(SUBJECT_TYPES).required(),
  subjectId: id()
    .nullable()
    .when('subjectType', ([type], field) => (type === 'direct' ? field : field.required())),
});

export const messagesQuerySchema = yup.object({ ...pagingFields, after: id() });

/** `upTo` is the last message that the reader has seen. Without it, all are read. */
export const readMessagesSchema = yup.object({ upTo: id() });

export type MessageInput = yup.InferType<typeof messageSchema>;
export type ConversationInput = yup.InferType<typeof conversationSchema>;
export type MessagesQuery = yup.InferType<typeof messagesQuerySchema>;
