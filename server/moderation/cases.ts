import { lockName } from '../platform/database/transactions';
import type { Tx } from '../platform/database/types';

/** Reports and decisions about one user take turns, so that their strikes are counted right. */
export function lockCaseOf(tx: Tx, ownerId: string): Promise<void> {
  return lockName(tx, `case:${ownerId}`);
}

/** Such a thing is hidden, and takes no further reports: one offence is one strike. */
export async function isActioned(tx: Tx, targetId: string): Promise<boolean> {
  const strike = await tx
    .selectFrom('reports')
    .select('id')
    .where('targetId', '=', targetId)
    .where('state', '=', 'actioned')
    .executeTakeFirst();
  return strike !== undefined;
}
