import type { Strings } from './strings';

export const placeStrings = {
  map: { en: 'Map', ko: '지도' },
  recentre: { en: 'Recenter the map', ko: '지도를 처음 위치로' },
  cluster: {
    en: (courts: number) => `${courts} courts`,
    ko: (courts: number) => `코트 ${courts}곳`,
  },
  nearMe: { en: 'Near me', ko: '내 주변' },
  useMyLocation: { en: 'Use my location', ko: '내 위치 사용' },
  locationBlocked: {
    en: 'Location is blocked. Allow it for Courtmate in your settings, or pick an area.',
    ko: '위치 권한이 꺼져 있어요. 설정에서 허용하거나 지역을 직접 골라 주세요.',
  },
  locationFailed: {
    en: 'Could not find where you are. Check that location is on, or pick an area.',
    ko: '현재 위치를 찾지 못했어요. 위치 서비스를 켜거나 지역을 직접 골라 주세요.',
  },
  openSettings: { en: 'Settings', ko: '설정 열기' },
  pickArea: { en: 'Pick an area', ko: '지역 선택' },
  searchAreas: { en: 'Search areas', ko: '지역 검색' },
  areaExample: { en: 'Mapo, Suwon, 해운대…', ko: '마포, 수원, 해운대…' },
  noSuchArea: {
    en: 'No area by that name. Try its si, gun or gu.',
    ko: '그런 지역이 없어요. 시·군·구 이름으로 찾아보세요.',
  },
  moreAreas: {
    en: (count: number) => `${count} more. Type to narrow them down.`,
    ko: (count: number) => `${count}곳이 더 있어요. 이름으로 검색해 보세요.`,
  },
  areaCredit: {
    en: 'Area centers computed from Statistics Korea SGIS boundaries (KOGL Type 1), as edited by vuski/admdongkor (CC BY 4.0).',
    ko: '지역 중심점은 통계청 SGIS 경계(공공누리 제1유형)를 vuski/admdongkor(CC BY 4.0)가 편집한 자료로 계산했어요.',
  },
} satisfies Strings;
