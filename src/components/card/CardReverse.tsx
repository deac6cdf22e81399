import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { badgesOf, frameOf } from '@core/card/honours';
import { attributeNames, levelNames } from '@core/card/names';
import { LEAST_PEERS } from '@core/card/peers';
import { ATTRIBUTES } from '@core/card/types';
import type { CardBack, Level, Player } from '@core/card/types';
import { useCardBack } from '@/api/players';
import { cardStrings } from '@/i18n/card';
import { useWords } from '@/i18n/strings';
import { gap, levelInks } from '@/theme';
import { frameColors } from '@/theme/spriteColors';
import { Column, Row } from '../Layout';
import { QueryGap } from '../lists/QueryGap';
import { Text } from '../Text';
import { BlockBar, CARD_TEXT_SCALE } from './AttributeBars';
import { Avatar } from './Avatar';
import { Badge } from './Badge';
import { CardFrame } from './CardFrame';
import { Figures } from './Figures';
import { OverallChart } from './OverallChart';

/** The back of the card. It is at least as tall as the front, so that turning it moves nothing. */
export function CardReverse({
  player,
  minHeight,
}: {
  player: Player;
  minHeight: number;
}): ReactElement {
  const words = useWords(cardStrings);
  const back = useCardBack(player.id);
  const frame = frameOf(player.card.overall);
  const goals = badgesOf(player).flatMap(({ kind, next }) =>
    next ? [<Badge key={kind} kind={kind} milestone={next} />] : [],
  );
  return (
    <CardFrame frame={frame} style={[styles.face, { minHeight: minHeight - gap.xs }]}>
      <Row>
        <Avatar player={{ look: player.card.look, photoUrl: player.photoUrl }} />
        <Column spacing="none" grow>
          <Text variant="strong">{player.nickname}</Text>
          <Text variant="tag" style={{ color: frameColors[frame].metal }}>
            {words[frame]}
          </Text>
        </Column>
      </Row>
      <Figures
        figures={[
          { label: words.gamesPlayed, value: player.gamesPlayed },
          { label: words.gamesHosted, value: player.gamesHosted },
          { label: words.ratings, value: player.etiquette.count },
        ]}
      />
      {back.data ? (
        <>
          <Column spacing="xs">
            <Text variant="label">{words.history}</Text>
            <OverallChart history={back.data.history} />
          </Column>
          <AmongPeers back={back.data} level={player.card.level} />
        </>
      ) : (
        <QueryGap query={back} />
      )}
      {goals.length > 0 && (
        <Column spacing="xs">
          <Text variant="label">{words.nextBadges}</Text>
          <Row wrap style={styles.goals}>
            {goals}
          </Row>
        </Column>
      )}
    </CardFrame>
  );
}

function AmongPeers({ back, level }: { back: CardBack; level: Level }): ReactElement {
  const words = useWords(cardStrings);
  const [names, levels] = [useWords(attributeNames), useWords(levelNames)];
  const { peerCount, topPercent } = back;
  if (!topPercent) {
    return (
      <Text variant="caption" color="muted">
        {words.tooFewPeers(peerCount, LEAST_PEERS)}
      </Text>
    );
  }
  return (
    <Column spacing="xs">
      <Text variant="label">{words.among(peerCount, levels[level])}</Text>
      {ATTRIBUTES.map((name) => (
        <Row key={name} spacing="xs" accessible>
          <Text variant="tag" maxFontSizeMultiplier={CARD_TEXT_SCALE} style={styles.name}>
            {names[name]}
          </Text>
          <BlockBar value={(100 - topPercent[name]) / 10} ink={levelInks[level]} height={10} />
          <Text variant="tag" maxFontSizeMultiplier={CARD_TEXT_SCALE} style={styles.rank}>
            {words.top(topPercent[name])}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  face: { justifyContent: 'space-between' },
  goals: { columnGap: gap.md, rowGap: gap.xs },
  name: { width: '26%' },
  rank: { width: '28%', textAlign: 'right' },
});
