import { expect, test } from 'vitest';
import { DAY } from '@core/time';
import { siteForTests } from '@testing/vitestSite';
import { SAMPLE_POSTS } from '../postSamples';
import { seedDemo } from '../seed';

const server = await siteForTests({ demo: true });

test('the sample posts are fresh and tied to current games, however often the demo starts', async () => {
  for (const wait of [0, 10 * DAY]) {
    server.travel(wait);
    await seedDemo(server.site);
    const { items } = await server.must(null, 'GET /posts?limit=100');
    expect(items).toHaveLength(SAMPLE_POSTS.length);
    for (const { title, game, tab, likes, comments = [] } of SAMPLE_POSTS) {
      const post = items.find((listed) => listed.title === title);
      expect(post, title).toMatchObject({
        author: { isSample: true },
        likeCount: likes,
        commentCount: comments.length,
        playedInGame: tab === 'review' && game !== undefined,
        game: game ? { title: game, status: tab === 'review' ? 'finished' : 'open' } : null,
      });
      expect(post.createdAt > server.fromNow(-4 * DAY)).toBe(true);
    }
  }
}, 120_000);
