import type { Strings } from './strings';

export const notificationStrings = {
  pitch: {
    en: 'Hear when a host lets you in, a game changes or someone replies.',
    ko: '참가 승인, 게임 변경, 새 댓글 소식을 받아 보세요.',
  },
  empty: { en: 'Nothing yet', ko: '아직 알림이 없어요' },
  emptyHint: {
    en: 'News of your games and posts will show here.',
    ko: '내 게임과 글의 소식이 여기에 모여요.',
  },
  fresh: { en: 'New', ko: '새 알림' },
  settings: { en: 'Notification settings', ko: '알림 설정' },
  games: { en: 'My games', ko: '내 게임' },
  gamesHint: { en: 'Requests, approvals and changes', ko: '참가 신청, 승인, 변경 소식' },
  reminders: { en: 'Game reminders', ko: '게임 시작 알림' },
  remindersHint: { en: 'Two hours before the start', ko: '시작 2시간 전에 알려 드려요' },
  alerts: { en: 'New games', ko: '새 게임' },
  alertsHint: { en: 'Games that match your alerts', ko: '설정한 조건에 맞는 게임' },
  messages: { en: 'Chat messages', ko: '채팅 메시지' },
  messagesHint: { en: 'Unread counts show either way', ko: '꺼도 안 읽은 개수는 표시돼요' },
  community: { en: 'Community', ko: '커뮤니티' },
  communityHint: { en: 'Comments, replies and likes', ko: '댓글, 답글, 좋아요' },
  askHint: {
    en: 'Allow notifications to be told while you are outside the app.',
    ko: '알림을 허용하면 앱 밖에서도 소식을 받을 수 있어요.',
  },
  allow: { en: 'Allow notifications', ko: '알림 허용' },
  deniedHint: {
    en: 'Notifications are off for Courtmate on this device. The badges in the app still work.',
    ko: '이 기기에서는 코트메이트 알림이 꺼져 있어요. 앱 안의 배지는 그대로 표시돼요.',
  },
  openSettings: { en: 'Open settings', ko: '기기 설정 열기' },
} satisfies Strings;
