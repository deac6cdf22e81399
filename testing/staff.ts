/** Moderators, and short ways to what they do. */
import { setModerator } from '@server/accounts/operations';
import type { TargetType } from '@core/moderation/types';
import { newListing } from './listings';
import type { TestAccount, TestPlayer, TestSite } from './testSite';

export async function newModerator(server: TestSite): Promise<TestPlayer> {
  const player = await server.newPlayer();
  await setModerator(server.site, { account: player.email, isModerator: true }, () => {});
  return { ...player, user: await server.must(player, 'GET /me') };
}

/** Returns the report's id. */
export async function report(
  server: TestSite,
  reporter: TestAccount,
  targetType: TargetType,
  targetId: string,
  reason = 'Spam',
): Promise<string> {
  return (await server.must(reporter, 'POST /reports', { targetType, targetId, reason })).id;
}

/** Has the offender list something, and the moderator report and hide it. Returns the report's id. */
export async function strike(
  server: TestSite,
  moderator: TestPlayer,
  offender: TestPlayer,
): Promise<string> {
  const id = await report(server, moderator, 'listing', (await newListing(server, offender)).id);
  await server.must(moderator, `POST /reports/${id}/hide`);
  return id;
}

export async function suspend(
  server: TestSite,
  moderator: TestPlayer,
  offender: TestPlayer,
): Promise<void> {
  for (let strikes = 0; strikes < 3; strikes++) await strike(server, moderator, offender);
}
