/** Hide, dismiss and undo. Suspension is never set by itself: it follows from the count of actioned reports. */
import { sql } from 'kysely';
import type { Selectable } from 'kysely';
import { isSuspendedAt } from '@core/moderation/strikes';
import type { Decision } from '@core/moderation/types';
import { Refusal } from '@core/refusal';
import { withdrawFromFutureGames } from '../games/takedown';
import type { Tx } from '../platform/database/types';
import { publish } from '../platform/events';
import { found } from '../platform/http/api';
import { isActioned, lockCaseOf } from './cases';
import type { ReportsTable } from './tables';
import { TARGETS } from './targets';

const OWN_CASE = {
  en: 'Another moderator must decide a report about you.',
  ko: '나에 대한 신고는 다른 운영진이 처리해야 해요.',
};
const ALREADY_DECIDED = {
  en: 'This report has already been decided.',
  ko: '이미 처리된 신고예요.',
};
const NOTHING_TO_UNDO = {
  en: 'This report has no decision of its own to undo.',
  ko: '되돌릴 조치가 없는 신고예요.',
};
const ALREADY_HIDDEN = {
  en: 'This has since been hidden after another report. Undo that one first.',
  ko: '그 뒤에 다른 신고로 숨김 처리됐어요. 그 조치를 먼저 되돌려 주세요.',
};

interface Hearing {
  tx: Tx;
  now: Date;
  moderatorId: string;
  report: Selectable<ReportsTable>;
}

async function settleSuspension({ tx, now, report: { ownerId } }: Hearing): Promise<void> {
  const { strikes } = await tx
    .selectFrom('reports')
    .select(sql<number>`count(*)::int`.as('strikes'))
    .where('ownerId', '=', ownerId)
    .where('state', '=', 'actioned')
    .executeTakeFirstOrThrow();
  const [from, to] = isSuspendedAt(strikes)
    ? (['active', 'suspended'] as const)
    : (['suspended', 'active'] as const);
  const changed = await tx
    .updateTable('users')
    .set({ status: to })
    .where('id', '=', ownerId)
    .where('status', '=', from)
    .returning('id')
    .executeTakeFirst();
  if (!changed) return;
  if (to === 'suspended') await withdrawFromFutureGames(tx, now, ownerId);
  await publish(tx, { type: 'account', userIds: [ownerId] });
}

async function close(
  { tx, now, moderatorId, report }: Hearing,
  state: 'actioned' | 'dismissed',
): Promise<void> {
  if (report.state !== 'open') throw new Refusal('wrong_state', ALREADY_DECIDED);
  await tx
    .updateTable('reports')
    .set({ state, decidedById: moderatorId, decidedAt: now })
    .where('id', '=', report.id)
    .execute();
}

async function hide(hearing: Hearing): Promise<void> {
  const { tx, now, moderatorId, report } = hearing;
  await close(hearing, 'actioned');
  await tx
    .updateTable('reports')
    .set({ state: 'dismissed', duplicateOf: report.id, decidedById: moderatorId, decidedAt: now })
    .where('targetId', '=', report.targetId)
    .where('state', '=', 'open')
    .execute();
  await TARGETS[report.targetType].setHidden(tx, report.targetId, true, now);
  await settleSuspension(hearing);
}

/** Puts the report back in the queue, with the duplicates that its decision closed. */
async function undo(hearing: Hearing): Promise<void> {
  const { tx, now, report } = hearing;
  if (report.state === 'open' || report.duplicateOf)
    throw new Refusal('wrong_state', NOTHING_TO_UNDO);
  if (report.state === 'dismissed' && (await isActioned(tx, report.targetId)))
    throw new Refusal('wrong_state', ALREADY_HIDDEN);
  await tx
    .updateTable('reports')
    .set({ state: 'open', duplicateOf: null, decidedById: null, decidedAt: null })
    .where((row) => row.or([row('id', '=', report.id), row('duplicateOf', '=', report.id)]))
    .execute();
  if (report.state !== 'actioned') return;
  await TARGETS[report.targetType].setHidden(tx, report.targetId, false, now);
  await settleSuspension(hearing);
}

const OUTCOMES: Record<Decision, (hearing: Hearing) => Promise<void>> = {
  hide,
  dismiss: (hearing) => close(hearing, 'dismissed'),
  undo,
};

export async function decide(
  tx: Tx,
  now: Date,
  moderatorId: string,
  reportId: string,
  decision: Decision,
): Promise<void> {
  const stored = tx.selectFrom('reports').selectAll().where('id', '=', reportId);
  const { ownerId } = found(await stored.executeTakeFirst());
  if (ownerId === moderatorId) throw new Refusal('forbidden', OWN_CASE);
  await lockCaseOf(tx, ownerId);
  // Read again: another moderator may have decided it during the wait.
  await OUTCOMES[decision]({
    tx,
    now,
    moderatorId,
    report: found(await stored.executeTakeFirst()),
  });
}
