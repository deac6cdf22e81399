/** Home's map. A pin opens its game, or a chooser where there are several. */
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { levelNames } from '@core/card/names';
import type { Point } from '@core/courts/types';
import type { CourtPin, GameRow } from '@core/games/types';
import { gamePage, openGame } from '@/api/games';
import { useGamesAt } from '@/api/nearby';
import type { Search } from '@/api/nearby';
import { itemsOf } from '@/api/paged';
import { commonStrings } from '@/i18n/common';
import { homeStrings } from '@/i18n/home';
import { useWords } from '@/i18n/strings';
import { openAsPlayer } from '@/navigation/gate';
import { levelInks } from '@/theme';
import { Button } from '../Button';
import { GameListRow } from '../games/GameListRow';
import { AddButton } from '../IconButton';
import { QueryGap } from '../lists/QueryGap';
import { CourtMap } from '../map/CourtMap';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

const SHARE_OF_WINDOW = 0.26;

interface GamesMapProps {
  centre: Point;
  radiusKm: number;
  search: Search | undefined;
  courts: CourtPin[] | undefined;
}

export function GamesMap({ centre, radiusKm, search, courts }: GamesMapProps): ReactElement {
  const words = useWords(homeStrings);
  const levels = useWords(levelNames);
  const height = Math.round(useWindowDimensions().height * SHARE_OF_WINDOW);
  const [choosing, setChoosing] = useState<CourtPin[]>();
  const pins = useMemo(
    () =>
      (courts ?? []).map(({ court: { id, lat, lng, name }, count, levels: offered }) => ({
        id,
        lat,
        lng,
        count,
        label: words.pin(name, count, offered.map((level) => levels[level]).join(', ')),
        inks: offered.map((level) => levelInks[level]),
        selected: choosing?.some(({ court }) => court.id === id),
      })),
    [courts, choosing, words, levels],
  );
  const press = (ids: string[]): void => {
    const pressed = courts?.filter(({ court }) => ids.includes(court.id)) ?? [];
    const [first] = pressed;
    if (first?.count === 1 && pressed.length === 1) router.push(gamePage(first.gameId));
    else if (first) setChoosing(pressed);
  };

  return (
    <>
      <CourtMap
        style={{ height }}
        centre={{ lat: centre.lat, lng: centre.lng }}
        radiusM={radiusKm * 1000}
        showRadius
        pins={pins}
        onPinPress={press}
      >
        <AddButton label={words.host} onPress={() => openAsPlayer('/game/new')} />
      </CourtMap>
      {choosing && search && (
        <GameChooser courts={choosing} search={search} onClose={() => setChoosing(undefined)} />
      )}
    </>
  );
}

function GameChooser({
  courts,
  search,
  onClose,
}: {
  courts: CourtPin[];
  search: Search;
  onClose(): void;
}): ReactElement {
  const words = useWords(homeStrings);
  const [picked, setPicked] = useState<GameRow>();
  const onlyCourt = courts.length === 1 ? courts[0]?.court : undefined;
  // The game opens once the sheet has gone: iOS cannot present anything while it is leaving.
  const finish = (): void => {
    onClose();
    if (picked) openGame(picked);
  };
  return (
    <Sheet title={onlyCourt?.name ?? words.gamesHere} onClose={finish}>
      {(close) =>
        courts.map(({ court }) => (
          <GamesAtCourt
            key={court.id}
            search={search}
            courtId={court.id}
            onPick={(game) => {
              setPicked(game);
              close();
            }}
          />
        ))
      }
    </Sheet>
  );
}

function GamesAtCourt({
  search,
  courtId,
  onPick,
}: {
  search: Search;
  courtId: string;
  onPick(game: GameRow): void;
}): ReactElement {
  const words = useWords(homeStrings);
  const { more } = useWords(commonStrings);
  const query = useGamesAt(search, courtId);
  if (!query.data) return <QueryGap query={query} />;
  const games = itemsOf(query.data);
  return (
    <>
      {games.length === 0 && <Text color="muted">{words.noneLeft}</Text>}
      {games.map((game) => (
        <GameListRow key={game.id} game={game} onPress={onPick} />
      ))}
      {query.hasNextPage && (
        <Button
          small
          ink="blue"
          label={more}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}
