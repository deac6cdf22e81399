import type { Strings } from './strings';

export const bellStrings = {
  notifications: { en: 'Notifications', ko: '알림' },
  open: { en: 'Open', ko: '열기' },
} satisfies Strings;
