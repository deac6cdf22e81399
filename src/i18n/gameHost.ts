import type { Strings } from './strings';

export const gameHostStrings = {
  requests: {
    en: (count: number) => `Requests ${count}`,
    ko: (count: number) => `참가 신청 ${count}`,
  },
  waitlist: {
    en: (count: number) => `Waitlist ${count}`,
    ko: (count: number) => `대기자 ${count}`,
  },
  place: { en: (place: number) => `No. ${place}`, ko: (place: number) => `${place}번` },
  etiquette: { en: 'Etiquette', ko: '매너 점수' },
  games: { en: 'Games', ko: '뛴 게임' },
  noShows: { en: 'No-shows', ko: '노쇼' },
  approve: { en: 'Approve', ko: '승인' },
  decline: { en: 'Decline', ko: '거절' },
  remove: { en: 'Remove', ko: '내보내기' },
  actOn: {
    en: (action: string, nickname: string) => `${action} ${nickname}`,
    ko: (action: string, nickname: string) => `${nickname} ${action}`,
  },
  noSeatToApprove: {
    en: 'The game is full. Add a seat with Edit, or remove a player, to approve more.',
    ko: '정원이 다 찼어요. 더 승인하려면 정원을 늘리거나 참가자를 내보내 주세요.',
  },
  removeTitle: {
    en: (nickname: string) => `Remove ${nickname}?`,
    ko: (nickname: string) => `${nickname} 님을 내보낼까요?`,
  },
  removeBody: {
    en: 'They are told, and cannot join this game again.',
    ko: '상대에게 알림이 가고, 이 게임에는 다시 참가할 수 없어요.',
  },
  announce: { en: 'Announce', ko: '공지하기' },
  announcement: { en: 'Announcement', ko: '공지 내용' },
  announcementHint: {
    en: 'It reaches the roster and stays on the game. Nobody else sees it, so a door code is safe here.',
    ko: '참가자에게 알림이 가고 게임에 남아요. 참가자만 볼 수 있으니 출입 비밀번호를 적어도 돼요.',
  },
  send: { en: 'Send to the roster', ko: '참가자에게 보내기' },
  deleteAnnouncement: { en: 'Delete announcement', ko: '공지 삭제' },
  deleteAnnouncementTitle: { en: 'Delete this announcement?', ko: '이 공지를 삭제할까요?' },
  cancelGame: { en: 'Cancel game', ko: '게임 취소' },
  cancelTitle: {
    en: (count: number) => (count === 1 ? 'Cancel this game?' : `Cancel ${count} games?`),
    ko: (count: number) =>
      count === 1 ? '이 게임을 취소할까요?' : `게임 ${count}개를 취소할까요?`,
  },
  cancelBody: {
    en: 'Everyone who signed up is told. This cannot be undone.',
    ko: '신청한 모두에게 알림이 가요. 되돌릴 수 없어요.',
  },
  cancelYes: { en: 'Yes, cancel', ko: '취소하기' },
  keep: { en: 'Keep it', ko: '그대로 두기' },
  thisGame: { en: 'This game only', ko: '이 게임만' },
  thisAndLater: {
    en: (count: number) => `This and the ${count} after it`,
    ko: (count: number) => `이 게임과 이후 ${count}개`,
  },
} satisfies Strings;
