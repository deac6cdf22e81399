import path from 'node:path';

export const RELEASE_FIXTURES = path.join(__dirname, 'releases');

export function releaseFixture(version: string): { backup: string; answers: string } {
  const stem = path.join(RELEASE_FIXTURES, version);
  return { backup: `${stem}.backup`, answers: `${stem}.json` };
}
