import type { Language } from '@core/language';
import { conditionNames, listingStateNames } from '@core/market/names';
import { priceInWords } from '@core/market/price';
import type { LinkPreview } from '../platform/area';
import type { Site } from '../platform/site';
import { findListing } from './findListings';

export async function describeListing(
  site: Site,
  id: string,
  language: Language,
): Promise<LinkPreview | null> {
  const listing = await findListing(site.db, null, id);
  if (!listing) return null;
  const { title, priceKrw, state, condition, size, areaText, photos } = listing;
  const facts = [
    listingStateNames[state][language],
    conditionNames[condition][language],
    size,
    areaText,
  ];
  return {
    title: `${title} · ${priceInWords(priceKrw, language)}`,
    description: facts.filter(Boolean).join(' · '),
    imageUrl: photos[0],
  };
}
