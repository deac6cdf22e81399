import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { frameOf } from '@core/card/honours';
import { overallOf } from '@core/card/overall';
import { ATTRIBUTES } from '@core/card/types';
import type { Attribute } from '@core/card/types';
import { tidyText } from '@core/text';
import { cardStrings } from '@/i18n/card';
import { useLanguage } from '@/i18n/language';
import { STROKE, colors, gap } from '@/theme';
import { Column, Row } from '../../Layout';
import { PositionTag } from '../../Tag';
import { Text } from '../../Text';
import { AttributeRow, AttributeValue, CARD_TEXT_SCALE } from '../AttributeBars';
import { Avatar } from '../Avatar';
import { CardArt } from '../CardArt';
import { CardFrame } from '../CardFrame';
import { cardSentence } from '../cardSentence';
import { Overall } from '../Overall';
import { useLive, useSettledDraft } from './draft';
import { useIsCramped } from './useIsCramped';

const ART = { width: 92, height: 126 };

interface LiveCardProps {
  savedPhotoUrl: string | null;
  countFrom?: number;
}

/** The card as it would be saved. Where there is no room it folds to one row, bars included. */
export function LiveCard({ savedPhotoUrl, countFrom }: LiveCardProps): ReactElement {
  const language = useLanguage();
  const draft = useSettledDraft();
  const folded = useIsCramped();
  const { look, playstyle, photo: photoUrl = savedPhotoUrl } = draft;
  const frame = useLive((live) => frameOf(overallOf(live)));
  const typed = tidyText(draft.nickname);
  const nickname = typed || cardStrings.unnamed[language];

  return (
    <CardFrame
      frame={frame}
      accessible
      role="img"
      aria-label={cardSentence(language, nickname, { ...draft, overall: overallOf(draft) })}
      style={styles.face}
    >
      <Row>
        {folded ? (
          <Avatar player={{ look, photoUrl }} size={33} />
        ) : (
          <PositionTag position={draft.position} />
        )}
        <Text
          variant="strong"
          color={typed ? 'text' : 'muted'}
          grow
          numberOfLines={1}
          maxFontSizeMultiplier={CARD_TEXT_SCALE}
        >
          {nickname}
        </Text>
        {folded && (
          <Row spacing="none" style={styles.columns}>
            {ATTRIBUTES.map((attribute) => (
              <LiveColumn key={attribute} attribute={attribute} />
            ))}
          </Row>
        )}
        <LiveOverall countFrom={countFrom} />
      </Row>
      {!folded && (
        <Row>
          <View style={{ width: ART.width }}>
            <CardArt
              look={look}
              playstyle={playstyle}
              frame={frame}
              photoUrl={photoUrl}
              height={ART.height}
            />
          </View>
          {BARS}
        </Row>
      )}
    </CardFrame>
  );
}

function LiveOverall({ countFrom }: Pick<LiveCardProps, 'countFrom'>): ReactElement {
  return <Overall small value={useLive(overallOf)} countFrom={countFrom} />;
}

function LiveBar({ attribute }: { attribute: Attribute }): ReactElement {
  return <AttributeValue compact value={useLive((draft) => draft[attribute])} />;
}

function LiveColumn({ attribute }: { attribute: Attribute }): ReactElement {
  return <View style={[styles.column, { height: 3 * useLive((draft) => draft[attribute]) }]} />;
}

const BARS = (
  <Column grow spacing="none">
    {ATTRIBUTES.map((attribute) => (
      <AttributeRow key={attribute} compact attribute={attribute}>
        <LiveBar attribute={attribute} />
      </AttributeRow>
    ))}
  </Column>
);

const styles = StyleSheet.create({
  face: { paddingHorizontal: 10, paddingTop: 6, paddingBottom: gap.sm, gap: gap.xs },
  columns: { height: 30, alignItems: 'flex-end', gap: STROKE },
  column: { width: gap.xs, backgroundColor: colors.gold },
});
