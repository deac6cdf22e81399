import * as yup from 'yup';
import { choice, id, text } from '../fields';
import { pagingFields } from '../pagingFields';
import { REPORT_TARGETS } from './types';

const MAX_REASON_LENGTH = 1000;

export const reportSchema = yup.object({
  targetType: choice(REPORT_TARGETS).required(),
  targetId: id().required(),
  reason: text(1, MAX_REASON_LENGTH).required({
    en: 'Say what is wrong with it.',
    ko: '신고 사유를 알려 주세요.',
  }),
});

export const reportListSchema = yup.object({
  ...pagingFields,
  state: choice(['open', 'decided']).default('open'),
});

export type ReportInput = yup.InferType<typeof reportSchema>;
export type ReportListQuery = yup.InferType<typeof reportListSchema>;
