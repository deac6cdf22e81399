/** The card's two small sizes. Each opens the player's profile. */
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { levelNames, playstyleNames } from '@core/card/names';
import type { Mini } from '@core/card/types';
import type { Standing } from '@core/games/types';
import { commonStrings } from '@/i18n/common';
import { playerStrings } from '@/i18n/player';
import { useWords, wordsOf } from '@/i18n/strings';
import { gap } from '@/theme';
import { Column, Row } from '../Layout';
import { PositionTag, Tag } from '../Tag';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { Avatar } from './Avatar';

const listed = (parts: (string | false | undefined)[], separator: string): string =>
  parts.filter(Boolean).join(separator);

interface PlayerButtonProps {
  player: Mini;
  /** Spoken after who the player is. */
  details: (string | false | undefined)[];
  grow?: boolean;
  children: ReactNode;
}

function PlayerButton({ player, details, grow, children }: PlayerButtonProps): ReactElement {
  const { id, nickname, isSample, position, level, overall } = player;
  const who = [nickname, isSample && wordsOf(commonStrings).sample, position];
  const skill = [wordsOf(levelNames)[level], useWords(playerStrings).overall(overall)];
  return (
    <Tappable
      label={listed([...who, ...skill, ...details], ', ')}
      onPress={() => router.push(`/player/${id}`)}
      style={[styles.button, grow && styles.grow]}
    >
      {children}
    </Tappable>
  );
}

interface PlayerLineProps {
  player: Mini;
  standing?: Standing;
  /** A gold word after the name, such as "Host". */
  tag?: string;
  /** Controls at the end of the row, outside the part that opens the profile. */
  trailing?: ReactNode;
}

export function PlayerLine({ player, standing, tag, trailing }: PlayerLineProps): ReactElement {
  const words = useWords(playerStrings);
  const sample = useWords(commonStrings).sample;
  const playstyle = useWords(playstyleNames)[player.playstyle];
  const score = standing?.etiquette.score.toFixed(1);
  const games = standing && words.games(standing.gamesPlayed);
  const noShowCount = standing?.etiquette.noShowCount ?? 0;
  const noShows = noShowCount > 0 && words.noShows(noShowCount);
  return (
    <Row style={styles.line}>
      <PlayerButton
        grow
        player={player}
        details={[tag, playstyle, score && words.etiquette(score), games, noShows]}
      >
        <Avatar player={player} />
        <Column grow spacing="xs">
          <Row wrap spacing="xs">
            <Text variant="strong" numberOfLines={1} style={styles.shrink}>
              {player.nickname}
            </Text>
            {tag ? <Tag text={tag} ink="gold" /> : null}
            {player.isSample && <Tag text={sample} />}
          </Row>
          <Row>
            <PositionTag position={player.position} />
            <Text variant="caption" color="muted" grow>
              {listed([playstyle, score && `★\u00A0${score}`, games], ' · ')}
              {noShows && (
                <Text variant="caption" color="orange">
                  {` · ${noShows}`}
                </Text>
              )}
            </Text>
          </Row>
        </Column>
        <Text variant="title" color="gold" maxFontSizeMultiplier={1.3}>
          {player.overall}
        </Text>
      </PlayerButton>
      {trailing}
    </Row>
  );
}

/** Who wrote or sells something. `caption` goes under the name, such as "2 h ago". */
export function AuthorChip({ player, caption }: { player: Mini; caption?: string }): ReactElement {
  const sample = useWords(commonStrings).sample;
  const underName = listed([player.isSample && sample, caption], ' · ');
  return (
    <PlayerButton player={player} details={[caption]}>
      <Avatar player={player} />
      <Column spacing="none" style={styles.shrink}>
        <Row spacing="xs">
          <Text variant="strong" numberOfLines={1} style={styles.shrink}>
            {player.nickname}
          </Text>
          <PositionTag position={player.position} />
          <Text variant="heading" color="gold">
            {player.overall}
          </Text>
        </Row>
        {underName ? (
          <Text variant="caption" color="muted">
            {underName}
          </Text>
        ) : null}
      </Column>
    </PlayerButton>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: gap.sm },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: gap.sm,
    flexShrink: 1,
  },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
});
