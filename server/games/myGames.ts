import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import * as yup from 'yup';
import { id, instant } from '@core/fields';
import { DURATION_MIN } from '@core/games/schemas';
import { AUTO_FINISH_AFTER } from '@core/games/timing';
import type { MyGameRow, MyGamesList } from '@core/games/types';
import type { Page } from '@core/paging';
import { MINUTE } from '@core/time';
import { readCursor, toPage } from '../platform/cursors';
import type { Db } from '../platform/database/types';
import { entryStateSql, gameRowJson, placeInLineSql, statusSql } from './gameSql';

/** No game stays unfinished for longer than this after its start. */
const LONGEST_LIFE = DURATION_MIN.most * MINUTE + AUTO_FINISH_AFTER;

const STATES: Record<MyGamesList, string[]> = {
  upcoming: ['host', 'approved', 'pending', 'waitlisted'],
  waiting: ['pending', 'waitlisted'],
  hosting: ['host'],
  past: ['host', 'approved'],
};

const positionSchema = yup.object({ startAt: instant().required(), id: id().required() });

function stillToFinish(now: Date): RawBuilder<boolean> {
  return sql`entries.start_at > ${new Date(now.getTime() - LONGEST_LIFE)} and ${statusSql(now)} in ('open', 'full')`;
}

async function readRows(
  db: Db,
  now: Date,
  userId: string,
  { where, order, limit }: { where: RawBuilder<unknown>; order: 'asc' | 'desc'; limit: number },
): Promise<MyGameRow[]> {
  const more = sql`${placeInLineSql(userId, now)} as "placeInLine",
    (select count(*) from entries where entries.game_id = games.id and games.host_id = ${userId}
      and ${entryStateSql(now)} = 'pending') as "pendingCount"`;
  const direction = sql.raw(order);
  const { rows } = await sql<{ row: MyGameRow }>`
    select ${gameRowJson(userId, now, more)} as row from (
      select games.* from entries join games on games.id = entries.game_id
      where entries.user_id = ${userId} and ${where}
      order by entries.start_at ${direction}, entries.game_id ${direction} limit ${limit}) as games
    order by games.start_at ${direction}, games.id ${direction}`.execute(db);
  return rows.map(({ row }) => row);
}

/** Past games come newest first, the others soonest first. */
export async function listMyGames(
  db: Db,
  now: Date,
  userId: string,
  { when, cursor, limit }: { when: MyGamesList; cursor?: string; limit: number },
): Promise<Page<MyGameRow>> {
  const isPast = when === 'past';
  const after = readCursor(cursor, positionSchema);
  const conditions = [
    sql`${entryStateSql(now)} = any(${STATES[when]}::text[])`,
    isPast ? sql`${statusSql(now)} in ('finished', 'cancelled')` : stillToFinish(now),
  ];
  if (after) {
    conditions.push(
      sql`(entries.start_at, entries.game_id) ${sql.raw(isPast ? '<' : '>')} (${new Date(after.startAt)}::timestamptz, ${after.id}::uuid)`,
    );
  }
  const rows = await readRows(db, now, userId, {
    where: sql.join(conditions, sql` and `),
    order: isPast ? 'desc' : 'asc',
    limit: limit + 1,
  });
  return toPage(
    rows,
    limit,
    (row) => ({ startAt: row.startAt, id: row.id }),
    (row) => row,
  );
}

export async function findNextGame(db: Db, now: Date, userId: string): Promise<MyGameRow | null> {
  const where = sql`entries.state in ('host', 'approved') and ${stillToFinish(now)} and games.end_at > ${now}`;
  const [next] = await readRows(db, now, userId, { where, order: 'asc', limit: 1 });
  return next ?? null;
}
