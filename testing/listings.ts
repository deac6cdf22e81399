import type { Listing } from '@core/market/types';
import { newPhoto } from './photos';
import type { TestPlayer, TestSite } from './testSite';

export const LISTING_FIELDS = {
  title: 'Court shoes',
  category: 'shoes',
  priceKrw: 35_000,
  condition: 'used',
  size: '270',
  areaText: 'Seongsu',
  description: 'Worn indoors only.',
};

/** A pair of shoes with one photo, unless `fields` says otherwise. */
export async function newListing(
  server: TestSite,
  seller: TestPlayer,
  fields: Record<string, unknown> = {},
): Promise<Listing> {
  const photos = fields.photos ?? [await newPhoto(server, seller)];
  return server.must(seller, 'POST /listings', { ...LISTING_FIELDS, ...fields, photos });
}
