import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { startOf } from '@core/games/timing';
import { codeOf } from '@/api/failure';
import { openedRowOf, useGame } from '@/api/games';
import { useWatchGame } from '@/api/socket';
import { GameActions } from '@/components/games/detail/GameActions';
import { GameFacts } from '@/components/games/detail/GameFacts';
import { AboveRoster, BelowRoster } from '@/components/games/detail/GameSections';
import { JoinBar } from '@/components/games/detail/JoinBar';
import { Roster } from '@/components/games/detail/Roster';
import { useNow } from '@/components/games/useNow';
import { QueryGap } from '@/components/lists/QueryGap';
import { Screen } from '@/components/shell/Screen';

export default function GameDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGame(id);
  useWatchGame(id);
  const row = openedRowOf(id);
  const whole = query.data;
  // Only the row knows how far away the court is.
  const game = whole
    ? { ...whole, ...(row?.court.id === whole.court.id && { distanceM: row.distanceM }) }
    : row;
  const now = useNow(game ? startOf(game) : 0);

  if (!game || codeOf(query.error) === 'not_found') {
    return (
      <Screen scroll>
        <QueryGap query={query} />
      </Screen>
    );
  }
  return (
    <Screen
      scroll
      actions={<GameActions game={game} now={now} />}
      footer={<JoinBar game={game} now={now} />}
    >
      <GameFacts game={game} now={now} />
      {whole && <AboveRoster game={whole} now={now} />}
      <Roster game={game} now={now} />
      {whole ? <BelowRoster game={whole} now={now} /> : <QueryGap query={query} />}
    </Screen>
  );
}
