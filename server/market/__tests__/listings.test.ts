import { describe, expect, test } from 'vitest';
import { LISTING_FIELDS, newListing } from '@testing/listings';
import { newPhoto } from '@testing/photos';
import { describeOnPostgres, siteForTests } from '@testing/vitestSite';
import { setListingHidden } from '../changeListings';
import { eraseMarket } from '../erase';
import { describeListing } from '../preview';

const server = await siteForTests();
const statusOf = async (url?: string) => (await server.call(null, `GET ${url}`)).status;
const hide = (id: string, hidden = true) =>
  server.site.transact((tx) => setListingHidden(tx, id, hidden));

describe('a new listing', () => {
  test('keeps every field, and a guest can read it', async () => {
    const seller = await server.newPlayer();
    const photos = [await newPhoto(server, seller), await newPhoto(server, seller)];
    const { status, body } = await server.call(seller, 'POST /listings', {
      ...LISTING_FIELDS,
      photos,
      state: 'sold',
    });
    expect(status).toBe(201);
    expect(body).toEqual({
      ...LISTING_FIELDS,
      id: expect.any(String),
      photos,
      state: 'active',
      sellerId: seller.id,
      seller: expect.objectContaining({ id: seller.id, nickname: seller.nickname }),
      createdAt: new Date(body.createdAt).toISOString(),
    });
    expect(await server.must(null, `GET /listings/${body.id}`)).toEqual(body);
  });

  test('may be free or cost ten million, and needs no size', async () => {
    const seller = await server.newPlayer();
    for (const [priceKrw, size] of [
      [0, undefined],
      [10_000_000, ' '],
    ]) {
      const listing = await newListing(server, seller, { priceKrw, size });
      expect(listing).toMatchObject({ priceKrw, size: null });
    }
  });

  test('is refused at the field that is wrong', async () => {
    const [seller, other] = [await server.newPlayer(), await server.newPlayer()];
    const photo = await newPhoto(server, seller);
    const wrong = {
      title: ['', 'x', '가'.repeat(61), 'a\0b', 5, null],
      category: ['hats', undefined],
      priceKrw: [-1, 10_000_001, 1.5, '35000', null],
      condition: ['broken'],
      size: ['x'.repeat(31)],
      areaText: [' ', undefined],
      description: ['x'.repeat(5001), null],
      photos: [
        [],
        Array(7).fill(photo),
        photo,
        [''],
        [null],
        [await newPhoto(server, other)],
        [`https://example.com${photo}`],
        [photo.replace('.jpg', '.thumb.jpg')],
      ],
    };
    for (const [field, values] of Object.entries(wrong)) {
      for (const value of values) {
        const input = { ...LISTING_FIELDS, photos: [photo], [field]: value };
        const { status, body } = await server.call(seller, 'POST /listings', input);
        expect([status, Object.keys(body.error?.fields ?? {})], String(value)).toEqual([
          400,
          [field],
        ]);
      }
    }
    expect((await server.must(null, 'GET /listings')).items).toEqual([]);
  });

  test('needs a card', async () => {
    const account = await server.newAccount();
    const input = { ...LISTING_FIELDS, photos: [await newPhoto(server, account)] };
    expect((await server.call(account, 'POST /listings', input)).code).toBe('card_required');
  });

  test('sent twice with one key is one listing', async () => {
    const seller = await server.newPlayer();
    const input = { ...LISTING_FIELDS, photos: [await newPhoto(server, seller)] };
    const send = () => server.call(seller, 'POST /listings', input, { 'idempotency-key': 'k' });
    expect((await send()).body).toEqual((await send()).body);
    expect((await server.must(null, 'GET /listings')).items).toHaveLength(1);
  });
});

describe('changing a listing', () => {
  test('changes only what is sent, and cannot empty what is required', async () => {
    const seller = await server.newPlayer();
    const listing = await newListing(server, seller);
    const edit = (body: object) => server.call(seller, `PATCH /listings/${listing.id}`, body);
    expect((await edit({})).body).toEqual(listing);
    expect((await edit({ priceKrw: 0 })).body).toEqual({ ...listing, priceKrw: 0 });
    expect((await edit({ size: null })).body.size).toBeNull();
    for (const bad of [{ title: '' }, { areaText: null }, { photos: [] }, { state: 'hidden' }])
      expect(Object.keys((await edit(bad)).body.error.fields)).toEqual(Object.keys(bad));
  });

  test('is for the seller alone', async () => {
    const { id } = await newListing(server, await server.newPlayer());
    const stranger = await server.newPlayer();
    for (const method of ['PATCH', 'DELETE']) {
      const answer = await server.call(stranger, `${method} /listings/${id}`, { state: 'sold' });
      expect(answer.code).toBe('forbidden');
    }
  });

  test('reserved can go back, and sold is final', async () => {
    const seller = await server.newPlayer();
    const path = `/listings/${(await newListing(server, seller)).id}`;
    for (const state of ['reserved', 'active', 'sold'])
      expect((await server.must(seller, `PATCH ${path}`, { state })).state).toBe(state);
    for (const edit of [{ state: 'active' }, { state: 'sold' }, { title: 'Again' }])
      expect((await server.call(seller, `PATCH ${path}`, edit)).code).toBe('sold');
    expect((await server.call(seller, `DELETE ${path}`)).code).toBe('sold');
    expect((await server.must(null, 'GET /listings')).items).toMatchObject([{ state: 'sold' }]);
  });

  test('takes down a photo that is removed, and all of them with the listing', async () => {
    const seller = await server.newPlayer();
    const [kept, removed] = [await newPhoto(server, seller), await newPhoto(server, seller)];
    const { id } = await newListing(server, seller, { photos: [removed, kept] });
    await server.must(seller, `PATCH /listings/${id}`, { photos: [kept] });
    expect([await statusOf(kept), await statusOf(removed)]).toEqual([200, 404]);

    expect((await server.call(seller, `DELETE /listings/${id}`)).status).toBe(204);
    expect([await statusOf(kept), await statusOf(`/listings/${id}`)]).toEqual([404, 404]);
  });
});

describe('a hidden listing', () => {
  test('is seen by its seller alone, who cannot bring it back', async () => {
    const [seller, other] = [await server.newPlayer(), await server.newPlayer()];
    const { id } = await newListing(server, seller);
    await hide(id);
    for (const method of ['GET', 'PATCH', 'DELETE'])
      expect((await server.call(other, `${method} /listings/${id}`)).status).toBe(404);
    expect((await server.must(seller, 'GET /listings')).items).toEqual([]);
    expect(await describeListing(server.site, id, 'en')).toBeNull();
    expect((await server.must(seller, 'GET /me/listings')).items).toMatchObject([
      { id, state: 'hidden' },
    ]);
    const reopened = await server.call(seller, `PATCH /listings/${id}`, { state: 'active' });
    expect(reopened.code).toBe('wrong_state');
  });

  test('comes back in the state that it had', async () => {
    const seller = await server.newPlayer();
    const { id } = await newListing(server, seller);
    await server.must(seller, `PATCH /listings/${id}`, { state: 'sold' });
    for (const hidden of [true, true, false, false]) await hide(id, hidden);
    expect((await server.must(null, `GET /listings/${id}`)).state).toBe('sold');
  });
});

test("a link's preview gives the price, the facts and the cover", async () => {
  const { id, photos } = await newListing(server, await server.newPlayer());
  expect(await describeListing(server.site, id, 'ko')).toEqual({
    title: 'Court shoes · 35,000원',
    description: '판매 중 · 사용감 있음 · 270 · Seongsu',
    imageUrl: photos[0],
  });
});

test("erasing a user removes their listings, sold ones too, and nobody else's", async () => {
  const [leaver, stayer] = [await server.newPlayer(), await server.newPlayer()];
  const sold = await newListing(server, leaver);
  await server.must(leaver, `PATCH /listings/${sold.id}`, { state: 'sold' });
  const { id } = await newListing(server, stayer);
  await server.site.transact((tx) => eraseMarket(tx, leaver.id));
  expect(await server.site.db.selectFrom('listings').select('id').execute()).toEqual([{ id }]);
});

describeOnPostgres('changes at the same moment', (site) => {
  test('none lands after the one that marks it sold', async () => {
    const seller = await site.newPlayer();
    for (let round = 0; round < 10; round++) {
      const path = `/listings/${(await newListing(site, seller)).id}`;
      const states = ['reserved', 'active', 'sold', 'reserved', 'sold', 'active'];
      const answers = await Promise.all(
        states.map((state) => site.call(seller, `PATCH ${path}`, { state })),
      );
      expect(answers.filter(({ body }) => body.state === 'sold')).toHaveLength(1);
      expect((await site.must(null, `GET ${path}`)).state).toBe('sold');
    }
  });
});
