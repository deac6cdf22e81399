/** Who may call a route. Sign-in is required unless the route's `config.access` says otherwise. */
import type { FastifyRequest } from 'fastify';
import type { AccountStatus } from '@core/accounts/types';
import type { Level } from '@core/card/types';
import { Refusal } from '@core/refusal';
import type { Claims } from '../accessTokens';
import type { Db } from '../database/types';
import { spendRate } from '../rateLimits';
import type { RateName } from '../rateLimits';
import type { Site } from '../site';
import type { Api } from './api';

export type Access =
  /** Ignores the Authorization header. */
  | 'open'
  /** Works without a token, but a bad one is refused. */
  | 'guest'
  /** As `guest`, for a hot read that answers through `sendJsonFromSql`, which checks the sign-in in the same statement. */
  | 'guest-in-sql'
  | 'member'
  /** A member who has a card. */
  | 'player'
  | 'moderator';

export interface Viewer {
  id: string;
  sessionId: string;
  status: AccountStatus;
  isModerator: boolean;
  /** Null until they have a card. */
  level: Level | null;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
    /** A suspended user may read, and call only the writes that set this. */
    whileSuspended?: boolean;
    /** Writes count against `writes` unless they name another rate. */
    rate?: RateName;
  }
  interface FastifyRequest {
    claims: Claims | null;
    signedIn: Viewer | null;
    /** Null for a guest. */
    readonly viewerId: string | null;
    /** Only on routes that require sign-in. */
    readonly viewer: Viewer;
  }
}

/** Asked on every request, so that sign-out, suspension and deletion take effect at once. */
export function findViewer(db: Db, { sessionId }: Claims): Promise<Viewer | undefined> {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('cards', 'cards.userId', 'users.id')
    .select([
      'users.id',
      'sessions.id as sessionId',
      'users.status',
      'users.isModerator',
      'cards.level',
    ])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
}

async function admit(site: Site, request: FastifyRequest): Promise<void> {
  const { access = 'member', whileSuspended, rate } = request.routeOptions.config;
  const isWrite = request.method !== 'GET' && request.method !== 'HEAD';
  if (request.is404 || request.method === 'OPTIONS') return;
  if (access === 'open') return rate && spendRate(site, rate, request.ip);

  const { authorization } = request.headers;
  if (!authorization && (access === 'guest' || access === 'guest-in-sql')) return;
  request.claims = site.accessTokens.read(authorization?.replace(/^Bearer +/i, '') ?? '');
  if (!request.claims) throw new Refusal('unauthenticated');
  if (access === 'guest-in-sql') return;

  const viewer = await findViewer(site.db, request.claims);
  if (!viewer) throw new Refusal('unauthenticated');
  request.signedIn = viewer;
  if (isWrite && viewer.status === 'suspended' && !whileSuspended) throw new Refusal('suspended');
  if (access === 'player' && !viewer.level) throw new Refusal('card_required');
  if (access === 'moderator' && !viewer.isModerator) throw new Refusal('forbidden');
  if (isWrite) await spendRate(site, rate ?? 'writes', viewer.id);
}

export function guardRoutes(api: Api, site: Site): void {
  api.decorateRequest('claims', null);
  api.decorateRequest('signedIn', null);
  api.decorateRequest('viewerId', {
    getter() {
      return this.claims?.userId ?? null;
    },
  });
  api.decorateRequest('viewer', {
    getter() {
      if (!this.signedIn) throw new Refusal('unauthenticated');
      return this.signedIn;
    },
  });
  api.addHook('onRequest', (request) => admit(site, request));
}
