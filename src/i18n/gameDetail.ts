import type { Strings } from './strings';

export const gameDetailStrings = {
  weekly: { en: 'Weekly', ko: '매주' },
  closesIn: {
    en: (span: string) => `Joining closes in ${span}`,
    ko: (span: string) => `신청 마감까지 ${span}`,
  },
  joiningClosed: { en: 'Joining closed', ko: '신청 마감' },
  directions: { en: 'Directions', ko: '길찾기' },
  placeCopied: {
    en: 'The court’s position is copied. Paste it into your map.',
    ko: '코트 위치를 복사했어요. 지도에 붙여 넣어 주세요.',
  },
  noMapApp: {
    en: 'No map app answered. Install one and try again.',
    ko: '지도 앱을 열지 못했어요. 지도 앱을 설치하고 다시 시도해 주세요.',
  },
  addToCalendar: { en: 'Add to calendar', ko: '캘린더에 추가' },
  noFee: { en: 'Free', ko: '무료' },
  fee: { en: (won: string) => `${won} a player`, ko: (won: string) => `참가비 ${won}` },
  feeHint: {
    en: 'Pay the host directly. The app takes no payment.',
    ko: '호스트에게 직접 내요. 앱에서는 결제하지 않아요.',
  },
  note: { en: 'From the host', ko: '호스트의 안내' },
  roster: {
    en: (taken: number, capacity: number) => `Roster ${taken}/${capacity}`,
    ko: (taken: number, capacity: number) => `참가자 ${taken}/${capacity}`,
  },
  seatsLeft: {
    en: (count: number) => (count === 1 ? '1 seat left' : `${count} seats left`),
    ko: (count: number) => `${count}자리 남음`,
  },
  inLine: { en: (count: number) => `${count} waiting`, ko: (count: number) => `대기 ${count}명` },
  hostTag: { en: 'Host', ko: '호스트' },
  youTag: { en: 'You', ko: '나' },
  concealed: { en: 'Hidden player', ko: '표시되지 않는 선수' },
  teams: { en: 'Fair teams', ko: '팀 나누기' },
  runItBack: { en: 'Run it back', ko: '한 판 더' },
  writeReview: { en: 'Write a review', ko: '후기 쓰기' },
  postIt: { en: 'Post to the community', ko: '커뮤니티에 올리기' },
  messageHost: { en: 'Message host', ko: '호스트에게 메시지' },
  announcements: { en: 'Announcements', ko: '공지' },
  rosterOnly: { en: 'Only the roster sees these', ko: '참가자에게만 보여요' },
} satisfies Strings;
