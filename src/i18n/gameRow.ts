import type { Strings } from './strings';

export const gameRowStrings = {
  tonight: { en: 'Tonight', ko: '오늘 저녁' },
  indoor: { en: 'Indoor', ko: '실내' },
  outdoor: { en: 'Outdoor', ko: '야외' },
  '3v3': { en: '3v3', ko: '3대3' },
  '5v5': { en: '5v5', ko: '5대5' },
  free: { en: 'Open run', ko: '자유 게임' },
  instant: { en: 'Instant join', ko: '바로 참가' },
  byApproval: { en: 'Host approves', ko: '승인 후 참가' },
  yourLevel: { en: 'Your level', ko: '내 레벨' },
  levelsUp: {
    en: (count: number) => (count === 1 ? 'One level up' : 'Two levels up'),
    ko: (count: number) => (count === 1 ? '한 단계 위' : '두 단계 위'),
  },
  levelsDown: {
    en: (count: number) => (count === 1 ? 'One level down' : 'Two levels down'),
    ko: (count: number) => (count === 1 ? '한 단계 아래' : '두 단계 아래'),
  },
  seatsTaken: {
    en: (taken: number, capacity: number) => `${taken} of ${capacity} seats taken`,
    ko: (taken: number, capacity: number) => `정원 ${capacity}명 중 ${taken}명 참가`,
  },
  full: { en: 'Full', ko: '정원 마감' },
  cancelled: { en: 'Cancelled', ko: '취소됨' },
  finished: { en: 'Finished', ko: '종료' },
  host: { en: 'Hosting', ko: '내가 호스트' },
  approved: { en: "You're in", ko: '참가 확정' },
  pending: { en: 'Request sent', ko: '승인 대기 중' },
  waitlisted: {
    en: (place: number | null) => (place ? `No. ${place} in line` : 'On the waitlist'),
    ko: (place: number | null) => (place ? `대기 ${place}번` : '대기 중'),
  },
  requests: {
    en: (count: number) => (count === 1 ? '1 request' : `${count} requests`),
    ko: (count: number) => `신청 ${count}건`,
  },
  nextGame: { en: 'Your next game', ko: '다음 게임' },
  startsIn: { en: (span: string) => `Starts in ${span}`, ko: (span: string) => `${span} 뒤 시작` },
  underWay: { en: 'Under way', ko: '진행 중' },
  ended: { en: 'Time is up', ko: '게임 시간 끝' },
} satisfies Strings;
