import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { badgesOf, frameOf } from '@core/card/honours';
import { playstyleNames } from '@core/card/names';
import type { Attribute, Player } from '@core/card/types';
import { cardStrings } from '@/i18n/card';
import { commonStrings } from '@/i18n/common';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/strings';
import { colors, gap } from '@/theme';
import { frameColors } from '@/theme/spriteColors';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { LevelTag, PositionTag, Tag } from '../Tag';
import { Text } from '../Text';
import { AttributeBars, CARD_TEXT_SCALE } from './AttributeBars';
import { Badge } from './Badge';
import { CardArt } from './CardArt';
import { CardFrame } from './CardFrame';
import { cardSentence } from './cardSentence';
import { Overall } from './Overall';

/** Four screen pixels to each of the art's. */
const ART_HEIGHT = 224;

export function CardFront({
  player,
  countFrom,
}: {
  player: Player;
  countFrom?: number;
}): ReactElement {
  const language = useLanguage();
  const words = useWords(cardStrings);
  const { nickname, card, photoUrl, confirmed } = player;
  const frame = frameOf(card.overall);
  const badges = badgesOf(player).flatMap(({ kind, reached }) =>
    reached ? [<Badge key={kind} kind={kind} milestone={reached} earned />] : [],
  );
  const vouchers = (attribute: Attribute): ReactElement => (
    <Vouchers count={confirmed.attributes[attribute]} />
  );

  return (
    <CardFrame
      frame={frame}
      accessible
      role="img"
      aria-label={cardSentence(language, nickname, card, player)}
    >
      <View>
        <CardArt
          look={card.look}
          playstyle={card.playstyle}
          frame={frame}
          photoUrl={photoUrl}
          height={ART_HEIGHT}
        />
        <Column spacing="xs" style={[styles.corner, photoUrl !== null && styles.plate]}>
          <Overall value={card.overall} countFrom={countFrom} />
          <Text
            variant="mark"
            maxFontSizeMultiplier={1}
            style={{ color: frameColors[frame].metal }}
          >
            OVR
          </Text>
          <PositionTag position={card.position} />
        </Column>
      </View>
      <Row wrap spread>
        <Text variant="headline" maxFontSizeMultiplier={CARD_TEXT_SCALE} style={styles.name}>
          {nickname}
        </Text>
        <Row wrap style={styles.name}>
          {player.isSample && <Tag text={commonStrings.sample[language]} />}
          <LevelTag level={card.level} />
          <Text variant="label">{playstyleNames[card.playstyle][language]}</Text>
        </Row>
      </Row>
      <AttributeBars
        attributes={card}
        after={Object.keys(confirmed.attributes).length > 0 ? vouchers : undefined}
      />
      {confirmed.level > 0 && (
        <Row spacing="xs">
          <Icon name="check" color="green" size={18} />
          <Text variant="caption" color="green" grow>
            {words.levelConfirmed(confirmed.level)}
          </Text>
        </Row>
      )}
      {badges.length > 0 && (
        <Row wrap style={styles.badges}>
          {badges}
        </Row>
      )}
    </CardFrame>
  );
}

function Vouchers({ count }: { count: number | undefined }): ReactElement {
  return (
    <Row spacing="none" style={styles.vouchers}>
      {count !== undefined && (
        <>
          <Icon name="check" color="green" size={16} />
          <Text variant="tag" color="green" maxFontSizeMultiplier={1}>
            {count}
          </Text>
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: 0,
    left: 0,
    alignItems: 'flex-start',
    padding: gap.sm,
    paddingTop: gap.xs,
  },
  plate: { backgroundColor: colors.panel },
  name: { flexShrink: 1, maxWidth: '100%' },
  vouchers: { width: 40, paddingLeft: 2 },
  badges: {
    columnGap: gap.md,
    rowGap: gap.xs,
    paddingTop: gap.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
});
