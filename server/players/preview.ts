import { attributeNames, levelNames, playstyleNames } from '@core/card/names';
import { ATTRIBUTES } from '@core/card/types';
import type { Language } from '@core/language';
import type { LinkPreview } from '../platform/area';
import type { Site } from '../platform/site';
import { findPlayer } from './profile';

export async function describePlayer(
  site: Site,
  id: string,
  language: Language,
): Promise<LinkPreview | null> {
  const player = await findPlayer(site.db, site.now(), null, id);
  if (!player) return null;
  const { nickname, card, photoUrl } = player;
  const style = `${levelNames[card.level][language]} ${playstyleNames[card.playstyle][language]}`;
  const numbers = ATTRIBUTES.map((name) => `${attributeNames[name][language]} ${card[name]}`);
  return {
    title: `${nickname} · ${card.overall} OVR ${card.position}`,
    description: [style, ...numbers].join(' · '),
    imageUrl: photoUrl,
  };
}
