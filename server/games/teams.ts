import { sql } from 'kysely';
import { ATTRIBUTES } from '@core/card/types';
import type { Attributes } from '@core/card/types';
import { canSplitTeams } from '@core/games/rules';
import { fairSplits } from '@core/games/teams';
import type { Rated } from '@core/games/teams';
import type { SeatedPlayer, Team, Teams, TeamSplit } from '@core/games/types';
import { Refusal } from '@core/refusal';
import type { Db } from '../platform/database/types';
import { found } from '../platform/http/api';
import { openableBy, seatedPlayerJson } from './gameSql';
import { TOO_FEW_FOR_TEAMS } from './refusals';

const SPLITS_OFFERED = 5;

type Member = Rated & Attributes & { player: SeatedPlayer };

function attributesBy(valueOf: (attribute: keyof Attributes) => number): Attributes {
  return Object.fromEntries(ATTRIBUTES.map((name) => [name, valueOf(name)])) as Attributes;
}

function teamOf(members: Member[]): Team {
  const mean = (field: keyof Attributes | 'overall'): number =>
    members.reduce((sum, member) => sum + member[field], 0) / members.length;
  return {
    players: members.map((member) => ({
      ...member.player,
      attributes: member.player.concealed ? null : attributesBy((name) => member[name]),
    })),
    overall: mean('overall'),
    attributes: attributesBy(mean),
  };
}

function splitOf([first, second]: [Member[], Member[]]): TeamSplit {
  const teams: TeamSplit['teams'] = [teamOf(first), teamOf(second)];
  return { teams, gap: Math.abs(teams[0].overall - teams[1].overall) };
}

/** Everyone gets the same teams: a concealed player's card counts, though it is not shown. */
export async function readTeams(db: Db, viewerId: string | null, gameId: string): Promise<Teams> {
  const { rows } = await sql<Member>`
    select ${seatedPlayerJson(viewerId, 'entries.user_id')} as player, rated.overall, rated.position,
      ${sql.join(ATTRIBUTES.map((name) => sql.ref(`rated.${name}`)))}
    from games join entries on entries.game_id = games.id join cards as rated using (user_id)
    where games.id = ${gameId} and entries.state in ('host', 'approved') and ${openableBy(viewerId)}
    order by entries.seq`.execute(db);
  found(rows[0]);
  if (!canSplitTeams({ joinedCount: rows.length }))
    throw new Refusal('wrong_state', TOO_FEW_FOR_TEAMS);
  const [best, ...alternatives] = fairSplits(rows, SPLITS_OFFERED).map(splitOf);
  return { ...found(best), alternatives };
}
