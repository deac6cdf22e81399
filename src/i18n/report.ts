import type { Phrase } from '@core/language';
import type { TargetType } from '@core/moderation/types';
import type { Strings } from './strings';

export const targetNames = {
  user: { en: 'Player', ko: '선수' },
  post: { en: 'Post', ko: '글' },
  listing: { en: 'Listing', ko: '판매 글' },
  game: { en: 'Game', ko: '게임' },
  comment: { en: 'Comment', ko: '댓글' },
  message: { en: 'Message', ko: '메시지' },
} satisfies Record<TargetType, Phrase>;

export const reasonNames = {
  spam: { en: 'Spam or advertising', ko: '스팸·광고' },
  abuse: { en: 'Abuse or harassment', ko: '욕설·괴롭힘' },
  scam: { en: 'Scam or fake', ko: '사기·가품' },
  explicit: { en: 'Sexual or violent', ko: '음란·폭력' },
  other: { en: 'Something else', ko: '기타' },
} satisfies Strings;

export const reportStrings = {
  title: {
    en: (kind: string) => `Report this ${kind.toLowerCase()}`,
    ko: (kind: string) => `${kind} 신고`,
  },
  reason: { en: 'What is wrong?', ko: '어떤 문제인가요?' },
  details: { en: 'Details', ko: '자세한 내용' },
  optional: { en: 'Details (optional)', ko: '자세한 내용 (선택)' },
  anonymous: {
    en: 'A moderator will look at it. The player is not told who reported.',
    ko: '운영진이 확인해요. 누가 신고했는지는 상대에게 알리지 않아요.',
  },
  oneMessage: {
    en: 'A moderator will see this one message, and not the rest of the chat.',
    ko: '운영진은 이 메시지 하나만 볼 수 있고, 나머지 대화는 볼 수 없어요.',
  },
  send: { en: 'Send report', ko: '신고 보내기' },
  sent: { en: 'Report sent. Thank you.', ko: '신고를 접수했어요. 고마워요.' },
} satisfies Strings;
