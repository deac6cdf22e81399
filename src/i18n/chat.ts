import type { Strings } from './strings';

export const chatStrings = {
  pitch: {
    en: 'Message hosts, sellers and the players you meet.',
    ko: '호스트, 판매자, 함께 뛴 선수와 대화해 보세요.',
  },
  empty: { en: 'No chats yet', ko: '아직 채팅이 없어요' },
  emptyHint: {
    en: 'Start one from a game, a listing or a player’s card.',
    ko: '게임, 장터 글, 선수 카드에서 채팅을 시작할 수 있어요.',
  },
  noMessages: { en: 'No messages yet', ko: '아직 메시지가 없어요' },
  sayHello: {
    en: (name: string) => `Say hello to ${name}.`,
    ko: (name: string) => `${name} 님에게 인사를 건네 보세요.`,
  },
  you: { en: 'You', ko: '나' },
  game: { en: 'Game', ko: '게임' },
  listing: { en: 'Listing', ko: '장터' },
  gameGone: { en: 'This game is no longer here', ko: '삭제된 게임이에요' },
  listingGone: { en: 'This listing is no longer here', ko: '삭제된 판매 글이에요' },
  message: { en: 'Message', ko: '메시지' },
  send: { en: 'Send', ko: '보내기' },
  sending: { en: 'Sending…', ko: '보내는 중…' },
  sent: { en: 'Sent', ko: '보냄' },
  failed: { en: 'Not sent.', ko: '보내지 못했어요.' },
  readOnly: { en: 'Your account is read-only.', ko: '지금은 읽기만 할 수 있어요.' },
  copy: { en: 'Copy', ko: '복사' },
  copied: { en: 'Copied.', ko: '복사했어요.' },
  older: { en: 'Load earlier messages', ko: '이전 메시지 불러오기' },
} satisfies Strings;
