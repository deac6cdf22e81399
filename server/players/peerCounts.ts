/** How many players of each level hold each value, kept as cards change so that no read scans them. */
import { sql } from 'kysely';
import { ATTRIBUTES } from '@core/card/types';
import type { Attributes, Level } from '@core/card/types';
import type { Tx } from '../platform/database/types';

type Counted = Attributes & { level: Level };

export async function movePeerCounts(tx: Tx, from?: Counted, to?: Counted): Promise<void> {
  const rowsOf = (card: Counted | undefined, change: number): object[] =>
    card
      ? ATTRIBUTES.map((attribute) => ({
          level: card.level,
          attribute,
          value: card[attribute],
          change,
        }))
      : [];
  const changes = JSON.stringify([...rowsOf(from, -1), ...rowsOf(to, 1)]);
  // In key order, so that two saves never wait for each other in a circle.
  await sql`
    insert into peer_counts as counted
    select level, attribute, value, sum(change)
    from json_to_recordset(${changes}::json) as moved (level text, attribute text, value smallint, change int)
    group by 1, 2, 3 having sum(change) <> 0 order by 1, 2, 3
    on conflict (level, attribute, value) do update set players = counted.players + excluded.players`.execute(
    tx,
  );
}
