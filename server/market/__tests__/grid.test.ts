import { expect, test } from 'vitest';
import type { Listing } from '@core/market/types';
import { newListing } from '@testing/listings';
import { newPhoto } from '@testing/photos';
import { siteForTests } from '@testing/vitestSite';
import { seedMarket } from '../../demo/market';
import { seedPlayers } from '../../demo/players';

const server = await siteForTests();
type Caller = Parameters<typeof server.must>[0];

const page = (query: Record<string, string>, caller: Caller = null) =>
  server.must(caller, `GET /listings?${new URLSearchParams(query).toString()}`);
const titles = async (query: Record<string, string>, caller?: Caller) =>
  (await page(query, caller)).items.map(({ title }: Listing) => title);

/** Lists them in this order, a second apart. */
async function sell(...all: Record<string, unknown>[]) {
  const seller = await server.newPlayer();
  const photos = [await newPhoto(server, seller)];
  const listings: Listing[] = [];
  for (const fields of all) {
    server.travel(1000);
    listings.push(await newListing(server, seller, { photos, description: '', ...fields }));
  }
  return { seller, listings };
}

test('the grid is newest first, and narrows to a category', async () => {
  await sell({ title: 'Old' }, { title: 'Ball', category: 'ball' }, { title: 'New' });
  expect(await titles({})).toEqual(['New', 'Ball', 'Old']);
  expect(await titles({ category: 'shoes' })).toEqual(['New', 'Old']);
});

test('search finds a substring in any case or normal form, and takes % and _ as they are', async () => {
  await sell(
    { title: '농구화를 팝니다' },
    {
      title: 'Indoor BALL',
      category: 'ball',
      description: '100% leather',
      areaText: '망원동',
      size: '7호',
    },
  );
  for (const q of ['농구화', '구화', '농구화'.normalize('NFD'), '화'])
    expect(await titles({ q })).toEqual(['농구화를 팝니다']);
  for (const q of ['ball', 'LEATHER', '%', '망원', '7호'])
    expect(await titles({ q })).toEqual(['Indoor BALL']);
  for (const q of ['_', '농_화', '축구화', '\\']) expect(await titles({ q })).toEqual([]);
  expect(await titles({ q: '농구화', category: 'ball' })).toEqual([]);
  expect(await titles({ q: ' ' })).toHaveLength(2);
});

test('search follows an edit', async () => {
  const { seller, listings } = await sell({ title: 'Blue jersey', description: 'Mesh' });
  await server.must(seller, `PATCH /listings/${listings[0]?.id}`, { title: 'Red jersey' });
  expect(await titles({ q: 'blue' })).toEqual([]);
  expect(await titles({ q: 'red mesh' })).toEqual(['Red jersey']);
});

test.each<Record<string, string>>([{}, { q: 'pair' }])(
  'pages of %j neither repeat nor skip while listings arrive, though their times are equal',
  async (query) => {
    const { listings } = await sell(...Array.from({ length: 7 }, () => ({ title: 'A pair' })));
    await server.site.db.updateTable('listings').set({ createdAt: server.site.now() }).execute();
    const seen: string[] = [];
    let cursor: string | null = '';
    while (cursor !== null) {
      const next: { items: Listing[]; nextCursor: string | null } = await page({
        ...query,
        limit: '3',
        cursor,
      });
      seen.push(...next.items.map(({ id }) => id));
      cursor = next.nextCursor;
      await sell({ title: 'A later pair' });
    }
    expect(seen.sort()).toEqual(listings.map(({ id }) => id).sort());
  },
);

test('a wrong filter or cursor is refused at its field', async () => {
  for (const query of ['category=hats', 'cursor=nonsense', 'limit=0', 'q=%00']) {
    const { body } = await server.call(null, `GET /listings?${query}`);
    expect(Object.keys(body.error.fields)).toEqual([query.split('=')[0]]);
  }
});

test('a blocked seller is gone for the blocker, and a deleted one for everybody', async () => {
  const { seller, listings } = await sell({ title: 'Court shoes' });
  const blocker = await server.newPlayer();
  await server.must(blocker, `PUT /me/blocks/${seller.id}`);
  expect([await titles({}, blocker), await titles({ q: 'court' }, blocker)]).toEqual([[], []]);
  expect(await titles({})).toEqual(['Court shoes']);

  await server.must(seller, 'DELETE /me', { nickname: seller.nickname });
  expect([await titles({}), await titles({ q: 'court' })]).toEqual([[], []]);
  for (const url of [`/listings/${listings[0]?.id}`, listings[0]?.photos[0]])
    expect((await server.call(null, `GET ${url}`)).status).toBe(404);
});

test("the demo's listings are made once, and are fresh at every start", async () => {
  const { site } = server;
  const seed = () =>
    site.transact(async (tx) => seedMarket(tx, site, await seedPlayers(tx, site.now())));
  await seed();
  const before = await titles({});
  server.travel(30 * 24 * 3600_000);
  await seed();
  await server.sweep();
  const [newest] = (await page({})).items;
  expect([before.length, await titles({})]).toEqual([12, before]);
  expect(newest.createdAt > server.fromNow(-3600_000)).toBe(true);
  expect((await server.call(null, `GET ${newest.photos[0]}`)).status).toBe(200);
});
