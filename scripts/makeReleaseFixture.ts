/**
 * Stores a small site that has used every feature, with what the API said about it, as this
 * version's fixture. Run it once for each release; every later release must still open it.
 */
import fs from 'node:fs';
import { backUp } from '@server/backup/backup';
import { busyPlayer } from '@testing/busyPlayer';
import { releaseFixture } from '@testing/releaseFixture';
import { SEOUL, TestSite } from '@testing/testSite';
import { version } from '../package.json';

async function main(): Promise<void> {
  const server = await TestSite.open();
  const { owner, friend, games, post } = await busyPlayer(server);
  await server.sweep();
  const { items: conversations } = await server.must(owner, 'GET /conversations');
  const paths = [
    ...[
      '',
      '/games',
      '/games?when=past',
      '/alerts',
      '/blocks',
      '/notifications',
      '/notification-settings',
      '/listings',
    ].map((part) => `/me${part}`),
    ...[owner, friend].map(({ id }) => `/players/${id}`),
    ...Object.values(games).map(({ id }) => `/games/${id}`),
    ...conversations.map(({ id }: { id: string }) => `/conversations/${id}/messages`),
    `/games?lat=${SEOUL.lat}&lng=${SEOUL.lng}&radiusKm=3`,
    `/posts/${post.id}/comments`,
    '/posts',
    '/posts?q=zebracorn',
    '/courts',
    '/conversations',
    '/reports',
  ];
  const answers: Record<string, unknown> = {};
  for (const path of paths) answers[path] = await server.must(owner, `GET ${path}`);

  const files = releaseFixture(version);
  fs.rmSync(files.backup, { force: true });
  await backUp(server.site, { file: files.backup }, console.log);
  fs.writeFileSync(
    files.answers,
    `${JSON.stringify({ at: server.site.now(), email: owner.email, answers })}\n`,
  );
  await server.close();
}

void main();
