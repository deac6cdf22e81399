import { router } from 'expo-router';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isLive, isUpcoming, startOf } from '@core/games/timing';
import type { AttachedGame } from '@core/posts/types';
import { gamePage } from '@/api/games';
import { followSeats } from '@/api/postUpdates';
import { gameRowStrings } from '@/i18n/gameRow';
import { postStrings } from '@/i18n/posts';
import { useWords } from '@/i18n/strings';
import { colors, gap } from '@/theme';
import { SeatsMeter } from '../games/SeatsMeter';
import { useGameWording } from '../games/useGameWording';
import { useNow } from '../games/useNow';
import { Icon } from '../Icon';
import { Column, Row, panelStyle } from '../Layout';
import { LevelTag } from '../Tag';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

/** The way from a post back to the court: an upcoming game shows its seats, and any opens Game Detail. */
export function AttachedGamePanel({
  game,
  played,
}: {
  game: AttachedGame;
  played: boolean;
}): ReactElement {
  const words = useWords(postStrings);
  const gameWords = useWords(gameRowStrings);
  const wording = useGameWording();
  const now = useNow(startOf(game));
  useEffect(() => followSeats(game), [game]);

  const upcoming = isUpcoming(game, now);
  const start = wording.start(game);
  const seatsLeft = game.capacity - game.joinedCount;
  const ink = played ? 'green' : upcoming ? 'gold' : 'muted';
  const over = game.status === 'cancelled' ? gameWords.cancelled : gameWords.finished;
  const ending = isLive(game.status) ? wording.progress(game, now) : over;
  return (
    <Tappable
      label={null}
      onPress={() => router.push(gamePage(game.id))}
      style={[panelStyle, styles.panel, upcoming && styles.upcoming]}
    >
      {played && <Icon name="check" color={ink} size={20} />}
      <Column grow spacing="none">
        <Text variant="label" color={ink}>
          {played ? words.played : upcoming ? start : `${start} · ${ending}`}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {game.title} · {game.courtName}
        </Text>
        {upcoming && (
          <Row wrap style={styles.seats}>
            <LevelTag level={game.level} />
            <SeatsMeter game={game} />
            <Text variant="caption" color={seatsLeft > 0 ? 'text' : 'coral'}>
              {seatsLeft > 0 ? words.seatsLeft(seatsLeft) : gameWords.full}
            </Text>
          </Row>
        )}
      </Column>
      <Icon name="chevronRight" color="muted" size={20} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: gap.sm, padding: gap.sm },
  upcoming: { borderColor: colors.goldShadow },
  seats: { marginTop: gap.xs, rowGap: gap.xs },
});
