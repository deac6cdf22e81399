/** Every page in `app/`, with ids from the demo, as its first sample player can open them. */
import fs from 'node:fs';
import path from 'node:path';

export interface AppPage {
  /** Fit for a file name. */
  name: string;
  path: string;
}

export async function everyPage(
  call: (route: string, body?: object) => Promise<any>,
): Promise<AppPage[]> {
  const get = (url: string): Promise<any> => call(`GET ${url}`);
  const firstOf = async (url: string, suits = (_item: any): boolean => true): Promise<string> =>
    (await get(url)).items.find(suits).id;
  const hosted = await firstOf('/me/games?when=hosting');
  const joined = await firstOf('/me/games', ({ myState }) => myState === 'approved');
  const ownPost = await call('POST /posts', {
    tab: 'free',
    title: '주말 아침 농구 하실 분',
    body: '토요일 아침에 가볍게 뛰어요.',
  });
  const { host } = await get(`/games/${joined}`);
  const values: Record<string, string> = {
    'game/[id]/edit': hosted,
    'game/[id]/rate': await firstOf('/me/games?when=past'),
    game: joined,
    player: host.id,
    'post/[id]/edit': ownPost.id,
    post: await firstOf('/posts?sort=popular'),
    'listing/[id]/edit': await firstOf('/me/listings', ({ state }) => state === 'active'),
    listing: await firstOf('/listings'),
    conversation: await firstOf('/conversations'),
    legal: 'privacy',
  };
  const queries: Record<string, string> = { 'post-list': `?author=${host.id}` };

  return fs
    .readdirSync(path.join(__dirname, '../app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/_layout|\+/.test(file))
    .map((file) => file.replaceAll(path.sep, '/').replace(/\(tabs\)\/|\/?index|\.tsx$/g, ''))
    .map((route) => ({
      name: route.replace(/\/\[\w+\]/, '').replaceAll('/', '-') || 'home',
      path: `/${route.replace(/\[\w+\]/, values[route] ?? values[route.split('/')[0] ?? ''] ?? '')}${queries[route] ?? ''}`,
    }));
}
