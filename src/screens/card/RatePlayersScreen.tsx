import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { SeatedPlayer } from '@core/games/types';
import type { RatingSheet } from '@core/ratings/types';
import { codeOf } from '@/api/failure';
import { useRatePlayers, useRatingSheet } from '@/api/ratings';
import { showToast } from '@/api/toasts';
import { Button } from '@/components/Button';
import { RatingPanel, isStarted } from '@/components/card/rating/RatingPanel';
import type { Opinion } from '@/components/card/rating/RatingPanel';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { Column } from '@/components/Layout';
import { QueryGap } from '@/components/lists/QueryGap';
import { StateNote } from '@/components/lists/StateNote';
import { PlayersOnly } from '@/components/shell/PlayersOnly';
import { Screen } from '@/components/shell/Screen';
import { Text } from '@/components/Text';
import { buzz } from '@/device/touchFeedback';
import { useFormats } from '@/i18n/formats';
import { ratingStrings } from '@/i18n/ratings';
import { useWords } from '@/i18n/strings';
import { goBack } from '@/navigation/gate';

const NOTHING_TO_DO = {
  early: { icon: 'hourglass', title: 'early', body: 'earlyHint' },
  closed: { icon: 'lock', title: 'closed', body: 'closedHint' },
  open: { icon: 'check', title: 'allRated', body: 'allRatedHint' },
} as const;

export default function RatePlayersScreen(): ReactElement {
  const words = useWords(ratingStrings);
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PlayersOnly title={words.title} pitch={words.pitch}>
      <Ratings gameId={id} />
    </PlayersOnly>
  );
}

function Ratings({ gameId }: { gameId: string }): ReactElement {
  const words = useWords(ratingStrings);
  const query = useRatingSheet(gameId);
  const sheet = query.data;
  const unrated = sheet?.players.flatMap(({ player, rated }) => (rated ? [] : [player])) ?? [];
  if (sheet?.window === 'open' && unrated.length > 0)
    return <RatingForm gameId={gameId} sheet={sheet} players={unrated} />;

  const actions = [{ label: words.toGame, onPress: () => router.dismissTo(`/game/${gameId}`) }];
  const note = sheet && NOTHING_TO_DO[sheet.window];
  return (
    <Screen scroll title={words.title}>
      {note ? (
        <StateNote
          icon={note.icon}
          title={words[note.title]}
          body={words[note.body]}
          actions={actions}
        />
      ) : codeOf(query.error) === 'forbidden' ? (
        <StateNote
          icon="lock"
          title={words.outsider}
          body={query.error?.message}
          actions={actions}
        />
      ) : (
        <QueryGap query={query} />
      )}
    </Screen>
  );
}

interface RatingFormProps {
  gameId: string;
  sheet: RatingSheet;
  players: SeatedPlayer[];
}

function RatingForm({ gameId, sheet, players }: RatingFormProps): ReactElement {
  const words = useWords(ratingStrings);
  const { dayAndClock } = useFormats();
  const rate = useRatePlayers(gameId);
  const [opinions, setOpinions] = useState<Record<string, Opinion>>({});
  const opinionOf = ({ id }: SeatedPlayer): Opinion => opinions[id] ?? {};
  const started = players.filter((player) => isStarted(opinionOf(player)));
  const markSaved = useDiscardGuard(started.length > 0);
  const ratings = players.flatMap((player) => {
    const { stars, ...rest } = opinionOf(player);
    return stars ? [{ rateeId: player.id, stars, ...rest }] : [];
  });
  const unfinished = started.find((player) => !opinionOf(player).stars);
  const ratedBefore = sheet.players.length - players.length;

  const fillRest = (): void => {
    buzz('nudge');
    const rest = players.filter(
      (player) => !opinionOf(player).stars && !opinionOf(player).tags?.includes('no-show'),
    );
    setOpinions({
      ...opinions,
      ...Object.fromEntries(rest.map((player) => [player.id, { ...opinionOf(player), stars: 5 }])),
    });
  };
  const submit = (): void => {
    if (unfinished)
      return showToast(
        `${unfinished.concealed ? words.concealed : unfinished.nickname}: ${words.needsStars}`,
        'bad',
      );
    rate.run(ratings, {
      onDone() {
        buzz('success');
        showToast(words.sent);
        markSaved();
        goBack();
      },
    });
  };

  return (
    <Screen
      scroll
      title={words.title}
      footer={
        <Button
          writes
          label={words.submit(ratings.length)}
          disabled={started.length === 0}
          busy={rate.isPending}
          onPress={submit}
        />
      }
    >
      <Column spacing="xs">
        <Text variant="strong">{sheet.title}</Text>
        <Text variant="caption" color="muted">
          {sheet.closesAt && words.intro(dayAndClock(sheet.closesAt))}{' '}
          {ratedBefore > 0 && words.ratedAlready(ratedBefore)}
        </Text>
      </Column>
      {players.length > 1 && (
        <Button
          small
          ink="blue"
          icon="star"
          label={ratings.length > 0 ? words.fillRest : words.fillAll}
          disabled={ratings.length === players.length}
          onPress={fillRest}
        />
      )}
      {players.map((player) => (
        <RatingPanel
          key={player.id}
          player={player}
          opinion={opinionOf(player)}
          onChange={(opinion) => setOpinions((all) => ({ ...all, [player.id]: opinion }))}
        />
      ))}
    </Screen>
  );
}
