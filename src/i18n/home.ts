import { SUGGESTION_COUNT_LIMIT } from '@core/games/types';
import type { Strings } from './strings';

const capped = (count: number): string => `${count}${count === SUGGESTION_COUNT_LIMIT ? '+' : ''}`;
const games = (count: number, shown = capped(count)): string =>
  `${shown} ${count === 1 ? 'game' : 'games'}`;

export const homeStrings = {
  area: { en: (name: string) => `Area: ${name}`, ko: (name: string) => `지역: ${name}` },
  host: { en: 'Host a game', ko: '게임 열기' },
  myGames: { en: 'My games', ko: '내 게임' },
  radius: { en: 'Distance', ko: '거리' },
  date: { en: 'Date', ko: '날짜' },
  any: { en: 'Any day', ko: '모든 날짜' },
  today: { en: 'Today', ko: '오늘' },
  tomorrow: { en: 'Tomorrow', ko: '내일' },
  weekend: { en: 'Weekend', ko: '이번 주말' },
  myLevel: { en: 'My level only', ko: '내 레벨만' },
  filter: { en: 'Filter', ko: '필터' },
  level: { en: 'Level', ko: '레벨' },
  anyLevel: { en: 'All levels', ko: '모든 레벨' },
  showFull: { en: 'Show full games', ko: '마감된 게임도 보기' },
  showFullHint: { en: 'You can join their waitlists.', ko: '대기를 걸어 둘 수 있어요.' },
  done: { en: 'Show games', ko: '게임 보기' },
  alerts: { en: 'Game alerts', ko: '새 게임 알림' },
  alertMe: { en: 'Tell me when one opens', ko: '게임이 열리면 알림 받기' },
  locationReason: {
    en: (area: string) =>
      `Showing ${area}. Allow location to see games near you. It is never stored.`,
    ko: (area: string) =>
      `지금은 ${area} 기준이에요. 위치를 허용하면 가까운 게임을 보여 드려요. 위치는 저장하지 않아요.`,
  },
  locationLost: {
    en: (area: string) => `Could not find where you are, so this is ${area}.`,
    ko: (area: string) => `현재 위치를 찾지 못해 ${area} 기준으로 보여 드려요.`,
  },
  allow: { en: 'Allow', ko: '허용' },
  count: {
    en: (count: number, more: boolean) => `${games(count, `${count}${more ? '+' : ''}`)} nearby`,
    ko: (count: number, more: boolean) => `근처 게임 ${count}개${more ? ' 이상' : ''}`,
  },
  savedList: { en: 'Your last search', ko: '마지막으로 본 게임' },
  nearestFirst: { en: 'Nearest first', ko: '가까운 순' },
  bestMatches: { en: 'Best matches for you', ko: '나와 잘 맞는 게임' },
  pin: {
    en: (court: string, count: number, levels: string) =>
      `Pin: ${court}, ${games(count, String(count))}, ${levels}`,
    ko: (court: string, count: number, levels: string) =>
      `핀: ${court}, 게임 ${count}개, ${levels}`,
  },
  gamesHere: { en: 'Games here', ko: '이곳의 게임' },
  noneLeft: { en: 'No games are open here now.', ko: '지금은 신청할 수 있는 게임이 없어요.' },
  none: {
    en: (km: number) => `No games within ${km} km`,
    ko: (km: number) => `${km} km 안에 게임이 없어요`,
  },
  noneFiltered: { en: 'No games fit these filters', ko: '조건에 맞는 게임이 없어요' },
  wider: {
    en: (count: number, km: number) => `${games(count)} within ${km} km`,
    ko: (count: number, km: number) => `${km} km 안의 게임 ${capped(count)}개`,
  },
  nextDay: {
    en: (count: number) => `${games(count)} tomorrow`,
    ko: (count: number) => `내일 게임 ${capped(count)}개`,
  },
  laterDay: {
    en: (count: number, day: string) => `${games(count)} on ${day}`,
    ko: (count: number, day: string) => `${day} 게임 ${capped(count)}개`,
  },
  otherLevels: {
    en: (count: number) => `${games(count)} at other levels`,
    ko: (count: number) => `다른 레벨 게임 ${capped(count)}개`,
  },
  fullOnes: {
    en: (count: number) => `${games(count)} with a waitlist`,
    ko: (count: number) => `대기 가능한 게임 ${capped(count)}개`,
  },
  browse: {
    en: (area: string) => `Browse ${area}, Seoul`,
    ko: (area: string) => `서울 ${area} 둘러보기`,
  },
  nearest: {
    en: (court: string) => `Nearest games: ${court}`,
    ko: (court: string) => `가장 가까운 게임: ${court}`,
  },
} satisfies Strings;
