import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Attribute } from '@core/card/types';
import { buzz } from '@/device/touchFeedback';
import { useLanguage } from '@/i18n/language';
import { bandOf, skillNames } from '@/i18n/skillMeanings';
import { TOUCH_SIZE, colors, gap } from '@/theme';
import { Row } from '../../Layout';
import { Text } from '../../Text';
import { holdSlider, moveSlider, releaseSlider, useDraft, useHeld } from './draft';
import { SliderInput } from './SliderInput';
import { SKILL_RANGE, THUMB_SIZE } from './sliderProps';

export function SkillSlider({ attribute }: { attribute: Attribute }): ReactElement {
  const language = useLanguage();
  const settled = useDraft((draft) => draft[attribute]);
  const value = useHeld((held) => held[attribute]) ?? settled;
  const [name, meaning] = [skillNames[attribute][language], bandOf(attribute, value)[language]];
  return (
    <View>
      <Row spread aria-hidden>
        <Text variant="heading">{name}</Text>
        <Text variant="title" color="gold" maxFontSizeMultiplier={1.3}>
          {value}
        </Text>
      </Row>
      <Row spacing="none" style={styles.control}>
        <View style={[styles.filled, { flexGrow: value - SKILL_RANGE.min }]} />
        <View style={styles.thumb} />
        <View style={[styles.empty, { flexGrow: SKILL_RANGE.max - value }]} />
        <SliderInput
          label={name}
          value={value}
          valueText={`${value}. ${meaning}`}
          onHold={holdSlider}
          onChange={(next) => {
            if (next !== value) buzz('pick');
            moveSlider(attribute, next);
          }}
          onRelease={releaseSlider}
        />
      </Row>
      <Text variant="caption" color="muted" aria-hidden style={styles.meaning}>
        {meaning}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { height: TOUCH_SIZE, marginVertical: -gap.xs },
  filled: { height: gap.sm, backgroundColor: colors.gold },
  empty: { height: gap.sm, backgroundColor: colors.line },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, backgroundColor: colors.text, borderBottomWidth: gap.xs, borderColor: colors.muted },
  // Room for two lines, so that the sliders below stay still while this one moves.
  meaning: { minHeight: 36 },
});
