import fs from 'node:fs';
import { expect, it, onTestFinished } from 'vitest';
import { RELEASE_FIXTURES, releaseFixture } from '@testing/releaseFixture';
import { TEST_PASSWORD, TestSite } from '@testing/testSite';
import { restore } from '../backup/restore';

const versions = fs
  .readdirSync(RELEASE_FIXTURES)
  .flatMap((name) => name.match(/.+(?=\.backup$)/) ?? []);

it.each(versions)('the data stored by release %s opens whole', async (version) => {
  const files = releaseFixture(version);
  const { at, email, answers } = JSON.parse(fs.readFileSync(files.answers, 'utf8'));
  const server = await TestSite.open();
  onTestFinished(() => server.close());
  server.travel(Date.parse(at) - Date.now());
  await restore(server.site, { file: files.backup }, () => {});

  const owner = await server.must(null, 'POST /auth/login', { email, password: TEST_PASSWORD });
  // A later release may add fields, and may not change or drop any.
  for (const [path, answer] of Object.entries(answers))
    expect(await server.must(owner, `GET ${path}`), path).toMatchObject(answer);

  const photos = new Set(JSON.stringify(answers).match(/\/uploads\/[\w.-]+/g));
  expect(photos.size).toBeGreaterThan(0);
  for (const url of photos) expect((await server.call(null, `GET ${url}`)).status).toBe(200);
});
