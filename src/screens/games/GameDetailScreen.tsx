import { useLocalSearchParams } from 'expo-router';
import { memo, useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { startOf } from '@core/games/timing';
import type { GameRow } from '@core/games/types';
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
  const game = query.data ?? row;

  if (!game || codeOf(query.error) === 'not_found') {
    return (
      <Screen scroll>
        <QueryGap query={query} />
      </Screen>
    );
  }
  // Only the row knows how far away the court is.
  return (
    <GameView
      key={id}
      game={game}
      distanceM={row?.court.id === game.court.id ? row.distanceM : undefined}
    />
  );
}

/** Memoised, since the router draws a screen a second time as it takes focus. */
const GameView = memo(function GameView({
  game,
  distanceM,
}: {
  game: GameRow;
  distanceM?: number;
}) {
  const now = useNow(startOf(game));
  // What the row held is painted first, and the rest a frame later. A deferred value could wait for seconds.
  const [restIsDue, setRestIsDue] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setTimeout(() => setRestIsDue(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return (
    <Screen
      scroll
      actions={restIsDue && <GameActions game={game} now={now} />}
      footer={<JoinBar game={game} now={now} />}
    >
      <GameFacts game={game} distanceM={distanceM} now={now} />
      {restIsDue && <GameBody game={game} now={now} />}
    </Screen>
  );
});

function GameBody({ game, now }: { game: GameRow; now: number }): ReactElement {
  const query = useGame(game.id, { refetchOnMount: false });
  const whole = query.data;
  return (
    <>
      {whole && <AboveRoster game={whole} now={now} />}
      <Roster game={game} now={now} />
      {whole ? <BelowRoster game={whole} now={now} /> : <QueryGap query={query} />}
    </>
  );
}
