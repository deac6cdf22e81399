import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Attribute } from '@core/card/types';
import { useLanguage } from '@/i18n/language';
import { bandOf, longestBandOf, skillNames } from '@/i18n/skillMeanings';
import { TOUCH_SIZE, colors, gap } from '@/theme';
import { Row } from '../../Layout';
import { Text } from '../../Text';
import { sealed } from '../sealed';
import { SteadyText } from '../SteadyText';
import { holdSlider, moveSlider, releaseSlider, useLive } from './draft';
import { SliderInput } from './SliderInput';
import { SKILL_RANGE, THUMB_SIZE } from './sliderProps';

interface SkillProps {
  attribute: Attribute;
}

/** Only the three small parts below follow a drag, and none of them moves anything else. */
export function SkillSlider({ attribute }: SkillProps): ReactElement {
  return (
    <View testID="skill">
      <Row spread aria-hidden>
        <Text variant="heading">{skillNames[attribute][useLanguage()]}</Text>
        <Value attribute={attribute} />
      </Row>
      <View style={styles.control}>
        <View style={[styles.rail, styles.empty]} />
        <View style={styles.moving}>
          <Handle attribute={attribute} />
        </View>
      </View>
      <Meaning attribute={attribute} />
    </View>
  );
}

function Value({ attribute }: SkillProps): ReactElement {
  return (
    <SteadyText
      longest="00"
      variant="title"
      color="gold"
      maxFontSizeMultiplier={1.3}
      style={styles.value}
    >
      {useLive((draft) => draft[attribute])}
    </SteadyText>
  );
}

function Meaning({ attribute }: SkillProps): ReactElement {
  const language = useLanguage();
  return (
    <SteadyText
      longest={longestBandOf(attribute, language)}
      variant="caption"
      color="muted"
      aria-hidden
    >
      {useLive((draft) => bandOf(attribute, draft[attribute]))[language]}
    </SteadyText>
  );
}

function Handle({ attribute }: SkillProps): ReactElement {
  const language = useLanguage();
  const value = useLive((draft) => draft[attribute]);
  const share = (value - SKILL_RANGE.min) / (SKILL_RANGE.max - SKILL_RANGE.min);
  return (
    <>
      <View style={[styles.rail, styles.filled, { transform: [{ scaleX: share }] }]} />
      <View style={[styles.carriage, { transform: [{ translateX: `${share * 100}%` }] }]}>
        {THUMB}
      </View>
      <SliderInput
        label={skillNames[attribute][language]}
        value={value}
        valueText={`${value}. ${bandOf(attribute, value)[language]}`}
        onHold={holdSlider}
        onChange={(next) => moveSlider(attribute, next)}
        onRelease={releaseSlider}
      />
    </>
  );
}

const styles = StyleSheet.create({
  value: { textAlign: 'right' },
  control: { height: TOUCH_SIZE, marginVertical: -gap.xs, overflow: 'hidden' },
  moving: sealed,
  rail: { position: 'absolute', top: (TOUCH_SIZE - gap.sm) / 2, left: 0, right: 0, height: gap.sm },
  empty: { backgroundColor: colors.line },
  filled: { backgroundColor: colors.gold, transformOrigin: 'left' },
  carriage: {
    position: 'absolute',
    top: (TOUCH_SIZE - THUMB_SIZE) / 2,
    left: 0,
    right: THUMB_SIZE,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    backgroundColor: colors.text,
    borderBottomWidth: gap.xs,
    borderColor: colors.muted,
  },
});

const THUMB = <View style={styles.thumb} />;
