import type { Strings } from './strings';

export const deletionStrings = {
  title: { en: 'Delete account', ko: '계정 삭제' },
  final: { en: 'This cannot be undone', ko: '삭제하면 되돌릴 수 없어요' },
  atOnce: {
    en: 'You are signed out everywhere, and your card, posts, comments, listings and photos disappear at once.',
    ko: '모든 기기에서 로그아웃되고 카드, 글, 댓글, 판매 글, 사진이 바로 사라져요.',
  },
  games: {
    en: 'Upcoming games that you host are cancelled, and you leave the ones that you joined.',
    ko: '내가 연 예정된 게임은 취소되고, 신청한 게임에서는 빠져요.',
  },
  erased: {
    en: 'Within 24 hours, all that you wrote is erased, and your chats are erased for both sides.',
    ko: '내가 쓴 모든 내용은 24시간 안에 완전히 지워지고, 채팅은 상대방에게서도 사라져요.',
  },
  stays: {
    en: 'Ratings that you gave and courts that you added stay, with no link to you.',
    ko: '내가 남긴 평가와 등록한 코트는 나와 연결되지 않은 채로 남아요.',
  },
  nickname: { en: 'Your nickname', ko: '내 닉네임' },
  typeIt: {
    en: (name: string) => `Type ${name} to confirm.`,
    ko: (name: string) => `확인을 위해 닉네임을 입력해 주세요: ${name}`,
  },
  confirm: { en: 'Delete my account', ko: '계정 삭제하기' },
  done: { en: 'Your account is deleted.', ko: '계정을 삭제했어요.' },
  signInFirst: {
    en: 'Sign in to the account that you want to delete.',
    ko: '삭제할 계정으로 먼저 로그인해 주세요.',
  },
} satisfies Strings;
