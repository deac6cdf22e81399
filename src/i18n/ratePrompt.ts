import type { Strings } from './strings';

export const ratePromptStrings = {
  rate: {
    en: (count: number) => (count === 1 ? 'Rate your co-player' : `Rate ${count} co-players`),
    ko: (count: number) => `함께 뛴 ${count}명 평가하기`,
  },
  dismiss: { en: 'Hide this reminder', ko: '이 알림 숨기기' },
} satisfies Strings;
