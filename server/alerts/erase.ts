import type { Tx } from '../platform/database/types';

export async function eraseAlerts(tx: Tx, userId: string): Promise<void> {
  await tx.deleteFrom('alerts').where('userId', '=', userId).execute();
}
