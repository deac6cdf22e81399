import type { Strings } from './strings';

export const gameJoinStrings = {
  join: { en: 'Join game', ko: '참가하기' },
  request: { en: 'Request to join', ko: '참가 신청' },
  invite: { en: 'Invite players', ko: '게스트 모으기' },
  finish: { en: 'Finish game', ko: '게임 종료하기' },
  rate: { en: 'Rate players', ko: '매너 평가하기' },
  closed: { en: 'Closed', ko: '신청 마감' },
  blocked: { en: 'Cannot join', ko: '참가할 수 없어요' },
  removed: { en: 'Not on this roster', ko: '참가할 수 없어요' },
  level_too_far: { en: 'Two levels away', ko: '두 단계 차이' },
  overlap: { en: 'Time clash', ko: '시간이 겹쳐요' },
  suspended: { en: 'Account suspended', ko: '정지된 계정' },
  pendingHint: {
    en: 'The host decides before the start. You will be told.',
    ko: '호스트가 시작 전까지 결정해요. 결과는 알림으로 알려 드릴게요.',
  },
  waitlistHint: {
    en: 'When a seat frees before joining closes, the line moves up by itself and you are told.',
    ko: '마감 전에 자리가 나면 순서대로 자동으로 올라가고 알림이 가요.',
  },
  waitlistClashHint: {
    en: 'You are passed over for as long as another game of yours overlaps this one.',
    ko: '시간이 겹치는 게임이 있는 동안에는 자리가 나도 다음 사람에게 넘어가요.',
  },
  cancelledHint: {
    en: 'This game will not be played. Find another nearby.',
    ko: '취소된 게임이에요. 근처의 다른 게임을 찾아보세요.',
  },
  joinWaitlist: {
    en: (ahead: number) => (ahead > 0 ? `Join waitlist (${ahead} ahead)` : 'Join waitlist'),
    ko: (ahead: number) => (ahead > 0 ? `대기 걸기 (앞에 ${ahead}명)` : '대기 걸기'),
  },
  seeClash: { en: 'Open the other game', ko: '겹치는 게임 보기' },
  harderBody: {
    en: (level: string) => `This is an ${level} game. Expect a faster pace than you are used to.`,
    ko: (level: string) => `${level} 게임이에요. 평소보다 빠르고 거칠 수 있어요.`,
  },
  easierBody: {
    en: (level: string) =>
      `This game is for ${level} players. Ease off, and keep everyone involved.`,
    ko: (level: string) => `${level} 게임이에요. 모두가 즐길 수 있게 힘을 조금 빼 주세요.`,
  },
  joinAnyway: { en: 'Join anyway', ko: '그래도 참가' },
  leave: { en: 'Leave', ko: '빠지기' },
  leaveTitle: { en: 'Leave this game?', ko: '이 게임에서 빠질까요?' },
  leaveSeat: { en: 'Your seat goes to the next player.', ko: '내 자리는 다음 사람에게 넘어가요.' },
  leaveLate: {
    en: 'Joining has closed, so you cannot come back and nobody can take your place.',
    ko: '신청이 마감돼서 다시 들어올 수 없고, 빈자리도 채울 수 없어요.',
  },
  leaveRequest: { en: 'Your request is withdrawn.', ko: '참가 신청이 취소돼요.' },
  leaveLine: { en: 'You lose your place in line.', ko: '대기 순번이 사라져요.' },
  stay: { en: 'Stay', ko: '남기' },
  finishTitle: { en: 'Finish this game?', ko: '게임을 종료할까요?' },
  finishBody: {
    en: 'The roster can then rate each other for 7 days.',
    ko: '종료하면 7일 동안 서로 매너를 평가할 수 있어요.',
  },
  finishYes: { en: 'Finish', ko: '종료' },
} satisfies Strings;
