/** A short strip that scrolls sideways, so that the list below stays in view. */
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { MatchedGame } from '@core/games/types';
import { openGame } from '@/api/games';
import { useFormats } from '@/i18n/formats';
import { matchInWords } from '@/i18n/gameMatch';
import { homeStrings } from '@/i18n/home';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/strings';
import { colors, gap } from '@/theme';
import { matchInks } from '../games/GameListRow';
import { useGameWording } from '../games/useGameWording';
import { Row, panelStyle } from '../Layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

const CARD_WIDTH = 272;

export function BestMatches({ games }: { games: MatchedGame[] }): ReactElement {
  const words = useWords(homeStrings);
  const language = useLanguage();
  const formats = useFormats();
  const wording = useGameWording();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={words.bestMatches}
      showsHorizontalScrollIndicator={false}
      snapToInterval={CARD_WIDTH + gap.sm}
      decelerationRate="fast"
      style={styles.strip}
      contentContainerStyle={styles.cards}
    >
      {games.map((game) => {
        const ink = matchInks[game.match.grade];
        const { verdict, reasons } = matchInWords(game.match, language);
        return (
          <Tappable
            key={game.id}
            label={null}
            onPress={() => openGame(game)}
            style={[
              panelStyle,
              styles.card,
              games.length === 1 && styles.alone,
              { borderColor: colors[ink] },
            ]}
          >
            <Row spread wrap spacing="none">
              <Text variant="tag" color={ink}>
                {verdict}
              </Text>
              <Text variant="tag" color="gold">
                {wording.start(game)}
              </Text>
            </Row>
            <Row>
              <Text variant="strong" numberOfLines={1} grow>
                {game.title}
              </Text>
              {game.distanceM !== undefined && (
                <Text variant="distance" color="muted">
                  {formats.distance(game.distanceM)}
                </Text>
              )}
            </Row>
            <Text variant="caption" color="muted" numberOfLines={2}>
              {reasons}
            </Text>
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -gap.lg },
  cards: { flexGrow: 1, gap: gap.sm, paddingHorizontal: gap.lg },
  card: { width: CARD_WIDTH, justifyContent: 'flex-start', paddingVertical: gap.sm },
  alone: { flexGrow: 1 },
});
