import type { LegalSection } from './section';

export const credits: LegalSection[] = [
  {
    heading: { en: 'Data', ko: '데이터' },
    points: [
      {
        en: 'District centres are computed from Statistics Korea SGIS boundaries (KOGL Type 1), as edited by vuski/admdongkor (CC BY 4.0).',
        ko: '시·군·구의 중심 좌표는 통계청 SGIS 행정구역 경계(공공누리 제1유형)를 vuski/admdongkor가 가공한 자료(CC BY 4.0)로 계산했어요.',
      },
      {
        en: 'Courts are added by players, or imported by the operator. The positions of the demo’s courts are those published by Seoul Open Data Plaza and the Public Data Portal (data.go.kr).',
        ko: '코트는 선수들이 등록하거나 운영자가 가져온 자료예요. 데모에 나오는 코트의 위치는 서울 열린데이터광장과 공공데이터포털(data.go.kr)에 공개된 것이에요.',
      },
    ],
  },
  {
    heading: { en: 'Type and icons', ko: '글꼴과 아이콘' },
    points: [
      {
        en: 'Galmuri, Press Start 2P and Space Mono, under the SIL Open Font License 1.1.',
        ko: '갈무리, Press Start 2P, Space Mono (SIL 오픈 폰트 라이선스 1.1)',
      },
      {
        en: 'Icons from pixelarticons, under the MIT licence.',
        ko: 'pixelarticons 아이콘 (MIT 라이선스)',
      },
    ],
  },
];
