/** A sign-in is one session with a chain of refresh tokens, each stored hashed and used once. */
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Tokens } from '@core/accounts/types';
import { Refusal } from '@core/refusal';
import { DAY, SECOND } from '@core/time';
import type { Claims } from '../platform/accessTokens';
import type { Tx } from '../platform/database/types';
import { publish } from '../platform/events';
import type { Site } from '../platform/site';
import { readMe } from './me';

const REFRESH_LIFETIME = 60 * DAY;
/** Covers a lost reply or a second tab. Later than this, reuse means the token was stolen. */
const REUSE_GRACE = 30 * SECOND;

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

async function issueTokens(tx: Tx, site: Site, claims: Claims): Promise<Tokens> {
  const refreshToken = newSecret();
  const expiresAt = new Date(site.now().getTime() + REFRESH_LIFETIME);
  await tx
    .insertInto('refreshTokens')
    .values({ hash: hashSecret(refreshToken), sessionId: claims.sessionId, expiresAt })
    .execute();
  return {
    accessToken: site.accessTokens.issue(claims),
    refreshToken,
    user: await readMe(tx, claims.userId),
  };
}

export async function startSession(tx: Tx, site: Site, userId: string): Promise<Tokens> {
  const sessionId = randomUUID();
  await tx
    .insertInto('sessions')
    .values({ id: sessionId, userId, createdAt: site.now() })
    .execute();
  return issueTokens(tx, site, { userId, sessionId });
}

async function endSession(tx: Tx, { userId, sessionId }: Claims): Promise<void> {
  await tx.deleteFrom('sessions').where('id', '=', sessionId).execute();
  await publish(tx, { type: 'signOut', userIds: [userId], sessionId });
}

export async function endAllSessions(tx: Tx, userId: string): Promise<void> {
  await tx.deleteFrom('sessions').where('userId', '=', userId).execute();
  await publish(tx, { type: 'signOut', userIds: [userId] });
}

function lockSessionOf(
  tx: Tx,
  refreshToken: string,
): Promise<(Claims & { expiresAt: Date; rotatedAt: Date | null }) | undefined> {
  return tx
    .selectFrom('refreshTokens')
    .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
    .select(['sessionId', 'userId', 'expiresAt', 'rotatedAt'])
    .where('hash', '=', hashSecret(refreshToken))
    .forUpdate('sessions')
    .executeTakeFirst();
}

export async function refreshSession(site: Site, refreshToken: string): Promise<Tokens> {
  const now = site.now();
  // Refused only after the commit, so that ending a stolen sign-in is not rolled back.
  const tokens = await site.transact(async (tx) => {
    const held = await lockSessionOf(tx, refreshToken);
    if (!held || held.expiresAt <= now) return null;
    if (held.rotatedAt && now.getTime() - held.rotatedAt.getTime() > REUSE_GRACE) {
      await endSession(tx, held);
      return null;
    }
    await tx
      .updateTable('refreshTokens')
      .set({ rotatedAt: held.rotatedAt ?? now })
      .where('hash', '=', hashSecret(refreshToken))
      .execute();
    return issueTokens(tx, site, held);
  });
  if (!tokens) throw new Refusal('unauthenticated');
  return tokens;
}

export function signOut(site: Site, refreshToken: string): Promise<void> {
  return site.transact(async (tx) => {
    const held = await lockSessionOf(tx, refreshToken);
    if (held) await endSession(tx, held);
  });
}
