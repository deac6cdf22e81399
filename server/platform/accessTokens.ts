/** Short-lived signed tokens. They name a sign-in; whether it still stands is asked of the database. */
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { createSigner, createVerifier } from 'fast-jwt';
import { MINUTE, SECOND } from '@core/time';
import { IN_MEMORY } from './config';
import type { Config } from './config';

const LIFETIME = 15 * MINUTE;

export interface Claims {
  userId: string;
  sessionId: string;
}

export interface AccessTokens {
  issue(claims: Claims): string;
  /** Null for a token that is forged, damaged or expired. */
  read(token: string): Claims | null;
}

function secretFor({ AUTH_SECRET, DATABASE_URL, DATA_DIR }: Config): string {
  if (AUTH_SECRET) return AUTH_SECRET;
  const fresh = randomBytes(32).toString('hex');
  if (DATABASE_URL === IN_MEMORY) return fresh;

  const file = path.join(DATA_DIR, 'auth-secret');
  const draft = `${file}.${process.pid}`;
  if (!fs.existsSync(file)) {
    fs.mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
    fs.writeFileSync(draft, fresh, { mode: 0o600, flush: true });
    try {
      // Linking never replaces, so servers that start together agree on one whole secret.
      fs.linkSync(draft, file);
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
    } finally {
      fs.rmSync(draft);
    }
  }
  return fs.readFileSync(file, 'utf8');
}

export function accessTokensFor(config: Config, clock: () => number): AccessTokens {
  const key = secretFor(config);
  const sign = createSigner({ key, algorithm: 'HS256', noTimestamp: true });
  // Expiry is checked below, against the site's clock.
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });

  return {
    issue: ({ userId, sessionId }) =>
      sign({ sub: userId, sid: sessionId, exp: Math.floor((clock() + LIFETIME) / SECOND) }),
    read(token) {
      try {
        const { sub, sid, exp } = verify(token) as { sub: string; sid: string; exp: number };
        return exp * SECOND > clock() ? { userId: sub, sessionId: sid } : null;
      } catch {
        return null;
      }
    },
  };
}
