import type { Strings } from './strings';

export const photoStrings = {
  add: { en: 'Add photos', ko: '사진 추가' },
  cover: { en: 'Cover', ko: '대표' },
  nth: {
    en: (place: number, count: number) => `Photo ${place} of ${count}`,
    ko: (place: number, count: number) => `사진 ${count}장 중 ${place}번째`,
  },
  remove: {
    en: (place: number) => `Remove photo ${place}`,
    ko: (place: number) => `${place}번째 사진 빼기`,
  },
  moveEarlier: {
    en: (place: number) => `Move photo ${place} earlier`,
    ko: (place: number) => `${place}번째 사진 앞으로 옮기기`,
  },
  retry: {
    en: (place: number) => `Retry photo ${place}`,
    ko: (place: number) => `${place}번째 사진 다시 올리기`,
  },
  uploading: { en: 'Uploading', ko: '올리는 중' },
  tooMany: {
    en: (most: number) => `You can add up to ${most}, so the rest were left out.`,
    ko: (most: number) => `${most}장까지 넣을 수 있어서 나머지는 뺐어요.`,
  },
  pickFailed: {
    en: 'That file could not be opened. Pick a JPEG, PNG or WebP photo.',
    ko: '파일을 열 수 없어요. JPEG, PNG, WebP 사진을 골라 주세요.',
  },
  deniedTitle: { en: 'Photo access is off', ko: '사진 접근이 꺼져 있어요' },
  deniedBody: {
    en: 'Allow Courtmate to use your photos in Settings, then come back and add them.',
    ko: '설정에서 코트메이트의 사진 접근을 허용한 뒤 다시 추가해 주세요.',
  },
  openSettings: { en: 'Open Settings', ko: '설정 열기' },
  viewer: { en: 'Photos', ko: '사진' },
  previous: { en: 'Previous photo', ko: '이전 사진' },
  next: { en: 'Next photo', ko: '다음 사진' },
  zoomIn: { en: 'Zoom in', ko: '확대' },
  zoomOut: { en: 'Zoom out', ko: '축소' },
} satisfies Strings;
