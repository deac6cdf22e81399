import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRatingsDue } from '@/api/ratings';
import { ratePromptStrings } from '@/i18n/ratePrompt';
import { useWords } from '@/i18n/strings';
import { accountStore } from '@/storage/stores';
import { STROKE, colors, gap, wash } from '@/theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

const useHidden = accountStore<{ gameIds: string[] }>('hiddenRatePrompts', { gameIds: [] });

/** Leads to Rate Players for the latest game that waits. With none, it draws nothing. */
export function RatePrompt(): ReactElement | null {
  const words = useWords(ratePromptStrings);
  const games = useRatingsDue();
  const { gameIds } = useHidden();
  const due = games.find(({ gameId }) => !gameIds.includes(gameId));
  if (!due) return null;

  const hide = (): void => {
    const stillDue = gameIds.filter((id) => games.some(({ gameId }) => gameId === id));
    useHidden.setState({ gameIds: [...stillDue, due.gameId] });
  };
  return (
    <Row spacing="none" style={styles.prompt}>
      <Tappable
        label={null}
        onPress={() => router.push(`/game/${due.gameId}/rate`)}
        style={styles.open}
      >
        <Icon name="star" color="gold" />
        <Column spacing="none" grow>
          <Text variant="label" color="gold">
            {words.rate(due.unrated)}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {due.title}
          </Text>
        </Column>
      </Tappable>
      <IconButton icon="close" ink="muted" label={words.dismiss} onPress={hide} />
    </Row>
  );
}

const styles = StyleSheet.create({
  prompt: { borderWidth: STROKE, borderColor: colors.gold, backgroundColor: wash('gold') },
  open: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm,
    paddingVertical: gap.xs,
    paddingLeft: gap.md,
  },
});
