import type { Strings } from './strings';

export const safetyStrings = {
  report: { en: 'Report', ko: '신고하기' },
  block: { en: (name: string) => `Block ${name}`, ko: (name: string) => `${name} 님 차단하기` },
  blockTitle: {
    en: (name: string) => `Block ${name}?`,
    ko: (name: string) => `${name} 님을 차단할까요?`,
  },
  blockBody: {
    en: 'You will no longer see their posts, comments, games, listings or chats, and neither of you can message the other or join the other’s games. They are not notified. You can unblock them in Settings.',
    ko: '이 선수의 글, 댓글, 게임, 판매 글, 채팅이 보이지 않고, 서로 메시지를 보내거나 상대의 게임에 참가할 수 없어요. 상대에게 알림은 가지 않아요. 설정에서 해제할 수 있어요.',
  },
  blockYes: { en: 'Block', ko: '차단' },
  blocked: {
    en: (name: string) => `${name} is blocked.`,
    ko: (name: string) => `${name} 님을 차단했어요.`,
  },
  undo: { en: 'Undo', ko: '되돌리기' },
} satisfies Strings;
