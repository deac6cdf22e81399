import * as yup from 'yup';
import { flag, id, listOf } from '../fields';
import { NOTICE_TOPICS } from './types';
import type { NoticeTopic } from './types';

/** Without `ids`, all are read. */
export const readNoticesSchema = yup.object({ ids: listOf(id().required(), 0, 1000) });

/** A topic that is left out stays as it is. */
export const notificationSettingsSchema = yup.object(
  Object.fromEntries(NOTICE_TOPICS.map((topic) => [topic, flag()])) as Record<
    NoticeTopic,
    ReturnType<typeof flag>
  >,
);
