/** The player's next game, and best matches in a strip that scrolls sideways so that the list below stays in view. */
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import type { MatchedGame, Overview } from '@core/games/types';
import { openGame } from '@/api/games';
import { useFormats } from '@/i18n/formats';
import { matchInWords } from '@/i18n/gameMatch';
import { homeStrings } from '@/i18n/home';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/strings';
import { colors, gap, matchInks } from '@/theme';
import { NextGame } from '../games/NextGame';
import { useGameWording } from '../games/useGameWording';
import { Row, panelStyle } from '../Layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

const CARD_WIDTH = 272;
/** Under this height the next game joins the strip, having no room for a line of its own. */
const SHORT_WINDOW = 720;

export function ForYou({ overview }: { overview: Overview }): ReactElement {
  const { nextGame, total } = overview;
  // With one game in the list, there is nothing to choose between.
  const matches = total > 1 ? overview.matches : [];
  const next = nextGame && <NextGame game={nextGame} />;
  const sharesStrip = useWindowDimensions().height < SHORT_WINDOW && matches.length > 0;
  return (
    <>
      {!sharesStrip && next}
      {matches.length > 0 && <Matches games={matches} leading={sharesStrip && next} />}
    </>
  );
}

function Matches({ games, leading }: { games: MatchedGame[]; leading: ReactNode }): ReactElement {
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
      {leading && <View style={styles.leading}>{leading}</View>}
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
  leading: { width: CARD_WIDTH, justifyContent: 'center' },
  alone: { flexGrow: 1 },
});
