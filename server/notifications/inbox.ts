import { sql } from 'kysely';
import * as yup from 'yup';
import { wholeNumber } from '@core/fields';
import type { Notice, NoticeDetail } from '@core/notifications/types';
import type { Page } from '@core/paging';
import { DAY } from '@core/time';
import { readCursor, toPage } from '../platform/cursors';
import { isoTime } from '../platform/database/fragments';
import type { Db, Tx } from '../platform/database/types';
import { publish } from '../platform/events';
import type { Sweep } from '../platform/sweeps';
import { actorShows, fromShownGame, fromShownPost, noticeShows } from './noticeSql';

export const NOTICE_LIFETIME = 60 * DAY;
const SWEEP_BATCH = 2000;

const position = yup.object({ below: wholeNumber(0, Number.MAX_SAFE_INTEGER).required() });

export async function listNotices(
  db: Db,
  viewerId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<Notice>> {
  const below = readCursor(cursor, position)?.below ?? Number.MAX_SAFE_INTEGER;
  const { rows } = await sql<Notice & { seq: number; detail: NoticeDetail }>`
    select id, seq, type, read, ${isoTime('created_at')} as created_at, game_id, post_id, comment_id, detail,
      (select mini from cards where cards.user_id = notifications.actor_id and ${actorShows}) as actor,
      coalesce(${fromShownGame(sql`title`)}, ${fromShownPost(sql`title`)}) as title,
      case when type = 'like' then ${fromShownPost(sql`like_count`)} end as count,
      (select ${isoTime('start_at')} from games where games.id = notifications.game_id) as start_at
    from notifications
    where user_id = ${viewerId} and seq < ${below} and ${noticeShows}
    order by seq desc limit ${limit + 1}`.execute(db);
  return toPage(
    rows,
    limit,
    ({ seq }) => ({ below: seq }),
    ({ seq: _seq, detail, ...notice }) => ({ ...detail, ...notice }),
  );
}

export async function markNoticesRead(tx: Tx, viewerId: string, ids?: string[]): Promise<void> {
  await sql`update notifications set read = true
    where user_id = ${viewerId} and not read ${ids ? sql`and id = any(${ids}::uuid[])` : sql``}`.execute(
    tx,
  );
  await publish(tx, { type: 'badge', userIds: [viewerId] });
}

export const dropOldNotices: Sweep = {
  name: 'old notifications',
  async run(tx, site) {
    const { rows } = await sql<{ userId: string; read: boolean }>`
      delete from notifications where id in (
        select id from notifications where created_at < ${new Date(site.now().getTime() - NOTICE_LIFETIME)}
        order by created_at limit ${SWEEP_BATCH})
      returning user_id, read`.execute(tx);
    const userIds = new Set(rows.filter(({ read }) => !read).map(({ userId }) => userId));
    await publish(tx, { type: 'badge', userIds: [...userIds] });
    return rows.length === SWEEP_BATCH;
  },
};
