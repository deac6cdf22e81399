import { sql } from 'kysely';
import * as yup from 'yup';
import { instant, wholeNumber } from '@core/fields';
import type { ReportListQuery } from '@core/moderation/schemas';
import type { Report } from '@core/moderation/types';
import type { Page } from '@core/paging';
import { readCursor, toPage } from '../platform/cursors';
import type { Db } from '../platform/database/types';

const position = yup.object({
  at: instant().required(),
  seq: wholeNumber(0, Number.MAX_SAFE_INTEGER).required(),
});

/**
 * Open reports oldest first, or decisions newest first. Those about the moderator are left out:
 * a reason or a message would tell them who reported.
 */
export async function listReports(
  db: Db,
  moderatorId: string,
  { state, cursor, limit }: ReportListQuery,
): Promise<Page<Report>> {
  const after = readCursor(cursor, position);
  const reports = db
    .selectFrom('reports')
    .innerJoin('users as accused', 'accused.id', 'reports.ownerId')
    .leftJoin('cards as ownerCard', 'ownerCard.userId', 'reports.ownerId')
    .leftJoin('cards as deciderCard', (join) =>
      join
        .onRef('deciderCard.userId', '=', 'reports.decidedById')
        .on('deciderCard.nicknameKey', 'is not', null),
    )
    .select([
      'reports.id',
      'seq',
      'targetType',
      'targetId',
      'reason',
      'state',
      'content',
      'ownerId',
      'reports.createdAt',
      'decidedAt',
      'decidedById',
    ])
    .select([
      'ownerCard.mini as owner',
      'deciderCard.nickname as deciderName',
      sql<boolean>`accused.status = 'suspended'`.as('ownerSuspended'),
      sql<number>`(select count(*)::int from reports as strike where strike.owner_id = reports.owner_id and strike.state = 'actioned')`.as(
        'strikes',
      ),
    ])
    .where('accused.status', '<>', 'deleted')
    .where('ownerId', '<>', moderatorId)
    .limit(limit + 1);

  const ordered =
    state === 'open'
      ? reports
          .where(sql<boolean>`state = 'open'`)
          .where('seq', '>', after?.seq ?? 0)
          .orderBy('seq')
      : reports
          .where(sql<boolean>`state <> 'open' and duplicate_of is null`)
          .$if(after !== undefined, (query) =>
            query.where(sql<boolean>`(decided_at, seq) < (${after?.at}, ${after?.seq})`),
          )
          .orderBy('decidedAt', 'desc')
          .orderBy('seq', 'desc');

  return toPage(
    await ordered.execute(),
    limit,
    ({ decidedAt, createdAt, seq }) => ({ at: decidedAt ?? createdAt, seq: Number(seq) }),
    ({ seq: _seq, createdAt, decidedAt, decidedById, deciderName, ...report }) => ({
      ...report,
      createdAt: createdAt.toISOString(),
      decidedAt: decidedAt?.toISOString() ?? null,
      decidedBy: decidedById ? { id: decidedById, nickname: deciderName } : null,
    }),
  );
}
