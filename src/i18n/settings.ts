import type { Strings } from './strings';

export const settingsStrings = {
  title: { en: 'Settings', ko: '설정' },
  notifications: { en: 'Notifications', ko: '알림' },
  language: { en: 'Language', ko: '언어' },
  deviceLanguage: { en: 'Device', ko: '기기 설정' },
  safety: { en: 'Safety', ko: '안전' },
  blockedPlayers: { en: 'Blocked players', ko: '차단한 선수' },
  reports: { en: 'Reports', ko: '신고 관리' },
  about: { en: 'About', ko: '정보' },
  rules: { en: 'Community rules', ko: '커뮤니티 규칙' },
  privacy: { en: 'Privacy notice', ko: '개인정보 처리방침' },
  credits: { en: 'Credits', ko: '출처와 라이선스' },
  contact: {
    en: (address: string) => `Contact: ${address}`,
    ko: (address: string) => `문의: ${address}`,
  },
  noMailApp: {
    en: (address: string) => `No mail app opened. Write to ${address}.`,
    ko: (address: string) => `메일 앱을 열지 못했어요. ${address} 주소로 보내 주세요.`,
  },
  account: { en: 'Account', ko: '계정' },
  signOut: { en: 'Sign out', ko: '로그아웃' },
  signOutTitle: { en: 'Sign out?', ko: '로그아웃할까요?' },
  signOutBody: {
    en: 'Drafts on this device will be removed.',
    ko: '이 기기에 임시 저장한 내용은 지워져요.',
  },
  deleteAccount: { en: 'Delete account', ko: '계정 삭제' },
  suspendedTitle: { en: 'Why the app is read-only', ko: '읽기만 할 수 있는 이유' },
  suspendedBody: {
    en: (count: number) =>
      `Moderators acted on ${count} reports about you. You can still read, sign out and delete your account. To appeal, write to the operator.`,
    ko: (count: number) =>
      `운영진이 신고 ${count}건에 조치해서 계정이 정지됐어요. 읽기, 로그아웃, 계정 삭제는 할 수 있어요. 이의가 있으면 운영자에게 문의해 주세요.`,
  },
  nobodyBlocked: { en: 'Nobody is blocked', ko: '차단한 선수가 없어요' },
  howToBlock: {
    en: 'To block a player, open the menu on their profile, post, game or chat.',
    ko: '선수의 프로필, 글, 게임, 채팅에서 메뉴를 열면 차단할 수 있어요.',
  },
  unblock: { en: 'Unblock', ko: '차단 해제' },
  unblockWho: {
    en: (name: string) => `Unblock ${name}`,
    ko: (name: string) => `${name} 차단 해제`,
  },
  unblocked: {
    en: (name: string) => `${name} is unblocked.`,
    ko: (name: string) => `${name} 님의 차단을 해제했어요.`,
  },
  signInFirst: { en: 'This page is about your account.', ko: '내 계정에 관한 페이지예요.' },
} satisfies Strings;
