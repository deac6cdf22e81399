import type { Strings } from './strings';

export const courtStrings = {
  court: { en: 'Court', ko: '코트' },
  change: { en: 'Change', ko: '변경' },
  changeCourt: { en: 'Change the court', ko: '코트 변경' },
  keep: { en: (name: string) => `Keep ${name}`, ko: (name: string) => `${name} 그대로 두기` },
  search: { en: 'Search courts', ko: '코트 이름이나 주소로 검색' },
  noMatch: {
    en: 'No court by that name. Try fewer words, or add it.',
    ko: '그런 코트가 없어요. 검색어를 줄이거나 직접 추가해 보세요.',
  },
  noCourts: {
    en: 'No courts are listed yet. Add the first one.',
    ko: '아직 등록된 코트가 없어요. 첫 코트를 추가해 보세요.',
  },
  moreCourts: { en: 'More courts', ko: '코트 더 보기' },
  addMissing: { en: 'Add a court', ko: '코트 추가' },
  newCourt: { en: 'New court', ko: '새 코트' },
  placeHint: {
    en: 'Tap the map where the court is, or paste its coordinates from a map app.',
    ko: '지도에서 코트 위치를 누르거나, 지도 앱에서 좌표를 복사해 붙여 넣으세요.',
  },
  position: { en: 'Coordinates', ko: '좌표' },
  noPosition: {
    en: 'Tap the map, or enter latitude and longitude, like 37.5277, 127.0770.',
    ko: '지도를 누르거나 37.5277, 127.0770처럼 위도와 경도를 입력해 주세요.',
  },
  imHere: { en: "I'm at the court now", ko: '지금 코트에 있어요' },
  name: { en: 'Court name', ko: '코트 이름' },
  address: { en: 'Address or directions (optional)', ko: '주소나 찾아가는 길 (선택)' },
  indoor: { en: 'Indoor', ko: '실내' },
  outdoor: { en: 'Outdoor', ko: '야외' },
  alreadyThere: {
    en: 'A court is already listed here. If it is the same one, pick it instead.',
    ko: '이 근처에 이미 등록된 코트가 있어요. 같은 곳이라면 아래에서 골라 주세요.',
  },
  add: { en: 'Add this court', ko: '이 코트 추가' },
  addAnyway: { en: 'Add anyway', ko: '그래도 추가' },
} satisfies Strings;
