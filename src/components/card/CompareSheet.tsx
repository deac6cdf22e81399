import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { attributeNames } from '@core/card/names';
import { ATTRIBUTES } from '@core/card/types';
import type { Player } from '@core/card/types';
import { usePlayer } from '@/api/players';
import { useMe } from '@/api/session';
import { profileStrings } from '@/i18n/profile';
import { useWords } from '@/i18n/strings';
import { gap } from '@/theme';
import type { Ink } from '@/theme';
import { Column, Row } from '../Layout';
import { QueryGap } from '../lists/QueryGap';
import { Sheet } from '../Sheet';
import { LevelTag } from '../Tag';
import { Text } from '../Text';
import { BlockBar, CARD_TEXT_SCALE } from './AttributeBars';
import { Avatar } from './Avatar';

export function CompareSheet({
  player,
  onClose,
}: {
  player: Player;
  onClose(): void;
}): ReactElement {
  const words = useWords(profileStrings);
  const mine = usePlayer(useMe()?.id);
  return (
    <Sheet title={words.compareTitle} onClose={onClose}>
      {mine.data ? <FaceOff me={mine.data} them={player} /> : <QueryGap query={mine} />}
    </Sheet>
  );
}

/** The bars grow outwards from the middle, mine to the left. The lower of each pair is dimmed. */
function FaceOff({ me, them }: { me: Player; them: Player }): ReactElement {
  const words = useWords(profileStrings);
  const names = useWords(attributeNames);
  return (
    <Column spacing="md">
      <Row style={styles.corners}>
        <Corner player={me} name={words.me} ink="gold" />
        <Text variant="mark" color="orange" aria-hidden style={styles.versus}>
          VS
        </Text>
        <Corner player={them} name={them.nickname} ink="blue" />
      </Row>
      {ATTRIBUTES.map((name) => {
        const [mine, theirs] = [me.card[name], them.card[name]];
        const [myInk, theirInk] = [
          mine < theirs ? 'muted' : 'gold',
          theirs < mine ? 'muted' : 'blue',
        ] as const;
        return (
          <Row
            key={name}
            spacing="xs"
            accessible
            role="img"
            aria-label={`${names[name]}: ${words.me} ${mine}, ${them.nickname} ${theirs}`}
          >
            <Text variant="label" color={myInk} maxFontSizeMultiplier={1} style={styles.value}>
              {mine}
            </Text>
            <View style={styles.mirrored}>
              <BlockBar value={mine} ink={myInk} height={14} />
            </View>
            <Text variant="tag" center maxFontSizeMultiplier={CARD_TEXT_SCALE} style={styles.skill}>
              {names[name]}
            </Text>
            <BlockBar value={theirs} ink={theirInk} height={14} />
            <Text variant="label" color={theirInk} maxFontSizeMultiplier={1} style={styles.value}>
              {theirs}
            </Text>
          </Row>
        );
      })}
    </Column>
  );
}

function Corner({ player, name, ink }: { player: Player; name: string; ink: Ink }): ReactElement {
  const { card, photoUrl } = player;
  return (
    <Column grow spacing="xs" style={styles.corner}>
      <Avatar player={{ look: card.look, photoUrl }} size={66} />
      <Text variant="strong" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Text variant="title" color={ink}>
        {card.overall} {card.position}
      </Text>
      <LevelTag level={card.level} />
    </Column>
  );
}

const styles = StyleSheet.create({
  corners: { paddingBottom: gap.sm },
  corner: { alignItems: 'center' },
  name: { maxWidth: '100%' },
  versus: { fontSize: 16, lineHeight: 20 },
  mirrored: { flex: 1, flexDirection: 'row', transform: [{ scaleX: -1 }] },
  value: { width: 20, textAlign: 'center' },
  skill: { width: 68 },
});
