import type { Strings } from './strings';

export const myGamesStrings = {
  title: { en: 'My games', ko: '내 게임' },
  pitch: {
    en: 'The games that you join and host are kept here.',
    ko: '참가하거나 연 게임을 여기에 모아 보여 드려요.',
  },
  upcoming: { en: 'Upcoming', ko: '예정' },
  waiting: { en: 'Waiting', ko: '대기' },
  hosting: { en: 'Hosting', ko: '호스트' },
  past: { en: 'Past', ko: '지난 게임' },
  upcomingEmpty: { en: 'No games ahead', ko: '예정된 게임이 없어요' },
  upcomingHint: {
    en: 'Find one at your level nearby.',
    ko: '근처에서 내 레벨에 맞는 게임을 찾아보세요.',
  },
  waitingEmpty: { en: 'Nothing to wait for', ko: '기다리는 게임이 없어요' },
  waitingHint: {
    en: 'Your requests and your places in line show here.',
    ko: '승인을 기다리는 신청과 대기 순번이 여기에 보여요.',
  },
  hostingEmpty: { en: 'You are not hosting', ko: '연 게임이 없어요' },
  hostingHint: {
    en: 'Pick a court and a time, and players come to you.',
    ko: '코트와 시간만 정하면 게스트를 모을 수 있어요.',
  },
  pastEmpty: { en: 'No past games yet', ko: '지난 게임이 없어요' },
  pastHint: {
    en: 'After a game, come here to rate players or run it back.',
    ko: '게임이 끝나면 여기서 매너를 평가하거나 한 판 더 열 수 있어요.',
  },
  host: { en: 'Host a game', ko: '게임 열기' },
} satisfies Strings;
