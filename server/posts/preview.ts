import { shortenText } from '@core/text';
import type { LinkPreview } from '../platform/area';
import type { Site } from '../platform/site';
import { selectPost } from './postSql';

const DESCRIPTION_LENGTH = 160;

export async function describePost(site: Site, id: string): Promise<LinkPreview | null> {
  const { rows } = await selectPost({ viewerId: null, now: site.now() }, id).execute(site.db);
  if (!rows[0]) return null;
  const { title, body, author, images } = rows[0].post;
  return {
    title,
    description: `${author.nickname}: ${shortenText(body.replace(/\s+/g, ' '), DESCRIPTION_LENGTH)}`,
    imageUrl: images[0],
  };
}
