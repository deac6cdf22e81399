import { expect, test } from 'vitest';
import { DAY } from '@core/time';
import { siteForTests } from '@testing/vitestSite';
import { seedDemo } from '../seed';

const server = await siteForTests({ demo: true });
const trySample = () => server.must(null, 'POST /auth/sample');

test('the sample player is a moderator with two reports, however often the demo starts', async () => {
  await seedDemo(server.site);
  await seedDemo(server.site);
  expect((await server.must(await trySample(), 'GET /reports')).items).toHaveLength(2);
});

test('the demo still starts after its sample player is deleted, before the erasing job and after', async () => {
  await seedDemo(server.site);
  const sample = await trySample();
  await server.must(sample, 'DELETE /me', sample.user);
  await seedDemo(server.site);
  await server.sweep();
  server.travel(8 * DAY);
  await seedDemo(server.site);
  const { user } = await trySample();
  expect(user).toMatchObject({ isModerator: true, status: 'active' });
  expect(user.id).not.toBe(sample.user.id);
});

test('the demo still starts after every sample player is deleted', async () => {
  await seedDemo(server.site);
  for (let sample; (sample = await server.call(null, 'POST /auth/sample')).status === 200;)
    await server.must(sample.body, 'DELETE /me', sample.body.user);
  await server.sweep();
  await seedDemo(server.site);
  expect((await server.must(null, 'GET /posts')).items).toEqual([]);
});
