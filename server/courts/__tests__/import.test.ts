import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { siteForTests } from '@testing/vitestSite';
import { readCourts } from '../import/readCourts';
import { storeCourts } from '../import/storeCourts';
import { readTable } from '../import/table';

const server = await siteForTests();
const read = (text, encoding = 'utf-8', chosen?) =>
  readCourts(readTable(iconv.encode(text, encoding, { addBOM: encoding === 'utf-16le' }), chosen));
const court = { name: '강변 농구장', lat: 37.53, lng: 127.07, addressText: '', indoor: false };

describe('a typed list', () => {
  it.each([
    ['plain', 'name,latitude,longitude\n강변 농구장,37.53,127.07'],
    ['Korean headers in another order', '경도, 위도 ,이름\r\n127.07,37.53,강변 농구장\r\n'],
    ['semicolons and decimal commas', 'NAME;Lat;LNG\n강변 농구장;37,53;127,07'],
    [
      'a title and empty rows',
      'Our courts, 2027\n\nName\tLatitude (WGS84)\tLongitude\n\t\t\n강변 농구장\t37.53\t127.07\n\n',
    ],
    ['full-width digits', '이름,위도,경도\n강변 농구장,３７.５３,１２７.０７'],
    ['decomposed Hangul', '이름,위도,경도\n강변 농구장,37.53,127.07'.normalize('NFD')],
  ])('reads the same with %s, in UTF-8 and UTF-16', (_form, text) => {
    for (const encoding of ['utf-8', 'utf-16le'])
      expect(read(text, encoding)).toEqual({ courts: [court], skipped: [], otherFacilities: 0 });
  });

  it('skips each bad row with its number and reason', () => {
    const { courts, skipped } = read(
      'name,lat,lng,indoor\nGym,37.5,127,Yes\n\nBlank,,127\nAt sea,41.22,134.58\nSwapped,127,37.5\nCommas,37,5,127,1\nUnsure,37.5,127,maybe\n,37.5,127',
    );
    expect(courts).toMatchObject([{ name: 'Gym', indoor: true }]);
    const reasons = ['bad coordinates', '100 km', 'swapped', 'more cells', 'not yes or no', 'name'];
    expect(skipped).toEqual(
      reasons.map((reason, index) => ({ row: index + 4, reason: expect.stringContaining(reason) })),
    );
  });

  it('is refused, naming the cause, rather than garbled or guessed at', () => {
    expect(() => read('name,lat,lng\nCafé crème,37.5,127', 'latin1')).toThrow('--encoding');
    expect(() => read('name,lat,lng\n강변,37.5,127', 'cp949', 'utf-8')).toThrow('--encoding');
    expect(read('name,lat,lng\n강변 농구장,37.53,127.07', 'cp949', 'cp949').courts).toEqual([
      court,
    ]);
    expect(() => read('name,place\nGym,Seoul')).toThrow('No header row');
    expect(() => read('name,lat,lng\n"Gym,37.5,127\nPark,37.6,127')).toThrow('Row 2');
  });
});

it('a facility file gives its open basketball courts, and no pool hoop', () => {
  const rows = [
    '개방시설명,개방장소명,시설유형,부대시설정보,시설운영상태,홈페이지주소,도로명주소,지번주소,위도,경도',
    '가람공원 축구장,가람공원,축구장,농구장+화장실,운영,example.com,-,가람동 1,37.5,127',
    '나래 체육관,나래센터,체육관,농구대,운영,,나래로 2,,37.6,127',
    '다솜 수영장,다솜센터,수영장,수중농구대,운영,,,,37.7,127',
    '라온 농구장,라온공원,농구장,,휴관,,,,37.8,127',
  ];
  expect(read(rows.join('\r\n'), 'cp949')).toMatchObject({
    courts: [
      { name: '가람공원', addressText: '가람동 1', indoor: false },
      { name: '나래 체육관', addressText: '나래로 2', indoor: true },
    ],
    skipped: [{ row: 5 }],
    otherFacilities: 1,
  });
});

it('storing adds each court once, and keeps namesakes elsewhere', async () => {
  const courts = [court, { ...court, name: '강변', lat: 37.5305 }, { ...court, lat: 35.1 }];
  expect(await storeCourts(server.site, courts, () => {})).toEqual({ added: 2, known: 1 });
  expect(await storeCourts(server.site, courts, () => {})).toEqual({ added: 0, known: 3 });
  expect((await server.must(null, 'GET /courts')).items).toHaveLength(2);
});
