import type { Strings } from './strings';

const DAYS = {
  en: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
  ko: ['일', '월', '화', '수', '목', '금', '토'],
};

export const alertStrings = {
  pitch: {
    en: 'Get told when a game at your level opens where and when you can play.',
    ko: '원하는 지역과 시간에 내 레벨 게임이 열리면 알려 드려요.',
  },
  add: { en: 'Add an alert', ko: '알림 추가' },
  newAlert: { en: 'New alert', ko: '새 알림' },
  editAlert: { en: 'Edit alert', ko: '알림 수정' },
  saveAlert: { en: 'Save alert', ko: '알림 저장' },
  saved: { en: 'Alert saved.', ko: '알림을 저장했어요.' },
  deleteTitle: { en: 'Delete this alert?', ko: '이 알림을 삭제할까요?' },
  atLimit: {
    en: (most: number) => `You can keep ${most} alerts. Delete one to add another.`,
    ko: (most: number) => `알림은 ${most}개까지예요. 하나를 지우면 더 추가할 수 있어요.`,
  },
  area: { en: 'Area', ko: '지역' },
  around: { en: (name: string) => `Around ${name}`, ko: (name: string) => `${name} 근처` },
  abroad: { en: 'An area outside Korea', ko: '해외 지역' },
  cellHint: {
    en: 'Kept as a 2 km square, never as your exact position.',
    ko: '정확한 위치가 아니라 약 2 km 구역으로만 저장해요.',
  },
  days: { en: 'Days', ko: '요일' },
  day: { en: (day: number) => DAYS.en[day] ?? '', ko: (day: number) => DAYS.ko[day] ?? '' },
  everyDay: { en: 'Every day', ko: '매일' },
  allDay: { en: 'Any time', ko: '모든 시간' },
  fromHour: { en: 'Starts from', ko: '몇 시부터' },
  toHour: { en: 'Starts before', ko: '몇 시까지' },
} satisfies Strings;
