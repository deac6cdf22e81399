import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View, useWindowDimensions } from 'react-native';
import { frameOf } from '@core/card/honours';
import { overallOf } from '@core/card/overall';
import { ATTRIBUTES } from '@core/card/types';
import { tidyText } from '@core/text';
import { cardStrings } from '@/i18n/card';
import { useLanguage } from '@/i18n/language';
import { STROKE, colors, gap } from '@/theme';
import { Column, Row } from '../../Layout';
import { PositionTag } from '../../Tag';
import { Text } from '../../Text';
import { AttributeBars, CARD_TEXT_SCALE } from '../AttributeBars';
import { Avatar } from '../Avatar';
import { CardArt } from '../CardArt';
import { CardFrame } from '../CardFrame';
import { cardSentence } from '../cardSentence';
import { Overall } from '../Overall';
import { useLiveDraft } from './draft';

/** With less than this above the keyboard, the whole card would leave no room for the form. */
const ROOM_FOR_CARD = 560;
const ART = { width: 92, height: 126 };

function useRoomAboveKeyboard(): number {
  const [keyboard, setKeyboard] = useState(0);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => setKeyboard(endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setKeyboard(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return useWindowDimensions().height - keyboard;
}

interface LiveCardProps {
  savedPhotoUrl: string | null;
  countFrom?: number;
}

/** The card as it would be saved. Where there is no room it folds to one row, bars included. */
export function LiveCard({ savedPhotoUrl, countFrom }: LiveCardProps): ReactElement {
  const language = useLanguage();
  const draft = useLiveDraft();
  const folded = useRoomAboveKeyboard() < ROOM_FOR_CARD;
  const { look, playstyle, photo: photoUrl = savedPhotoUrl } = draft;
  const overall = overallOf(draft);
  const frame = frameOf(overall);
  const typed = tidyText(draft.nickname);
  const nickname = typed || cardStrings.unnamed[language];

  return (
    <CardFrame frame={frame} accessible role="img" aria-label={cardSentence(language, nickname, { ...draft, overall })} style={styles.face}>
      <Row>
        {folded && <Avatar player={{ look, photoUrl }} size={33} />}
        <Text variant="strong" color={typed ? 'text' : 'muted'} grow numberOfLines={1} maxFontSizeMultiplier={CARD_TEXT_SCALE}>
          {nickname}
        </Text>
        {folded ? (
          <Row spacing="none" style={styles.columns}>
            {ATTRIBUTES.map((name) => (
              <View key={name} style={[styles.column, { height: draft[name] * 3 }]} />
            ))}
          </Row>
        ) : (
          <PositionTag position={draft.position} />
        )}
        <Overall value={overall} size={24} countFrom={countFrom} />
      </Row>
      {!folded && (
        <Row>
          <View style={{ width: ART.width }}>
            <CardArt look={look} playstyle={playstyle} frame={frame} photoUrl={photoUrl} height={ART.height} />
          </View>
          <Column grow>
            <AttributeBars compact attributes={draft} />
          </Column>
        </Row>
      )}
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  face: { paddingHorizontal: 10, paddingTop: 6, paddingBottom: gap.sm, gap: gap.xs },
  columns: { height: 30, alignItems: 'flex-end', gap: STROKE },
  column: { width: gap.xs, backgroundColor: colors.gold },
});
