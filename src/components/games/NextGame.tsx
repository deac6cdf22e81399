import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { startOf } from '@core/games/timing';
import type { MyGameRow } from '@core/games/types';
import { openGame } from '@/api/games';
import { gameRowStrings } from '@/i18n/gameRow';
import { useWords } from '@/i18n/strings';
import { colors, gap, wash } from '@/theme';
import { Icon } from '../Icon';
import { Column, panelStyle } from '../Layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useGameWording } from './useGameWording';
import { useNow } from './useNow';

/** The viewer's next game, with a countdown, for the top of Home. */
export function NextGame({ game }: { game: MyGameRow }): ReactElement {
  const words = useWords(gameRowStrings);
  const wording = useGameWording();
  const now = useNow(startOf(game));
  return (
    <Tappable label={null} onPress={() => openGame(game)} style={[panelStyle, styles.strip]}>
      <Icon name="alarmClock" color="gold" />
      <Column spacing="none" grow>
        <Text variant="tag" color="gold">
          {words.nextGame} · {wording.progress(game, now)}
        </Text>
        <Text variant="strong" numberOfLines={1}>
          {game.title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {wording.start(game)} · {game.court.name}
        </Text>
        {game.pendingCount > 0 && (
          <Text variant="caption" color="orange">
            {words.requests(game.pendingCount)}
          </Text>
        )}
      </Column>
      <Icon name="chevronRight" color="gold" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.md,
    paddingVertical: gap.sm,
    borderColor: colors.gold,
    backgroundColor: wash('gold'),
  },
});
