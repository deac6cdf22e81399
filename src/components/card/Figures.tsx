import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { gap } from '@/theme';
import { Panel, Row } from '../Layout';
import { Text } from '../Text';
import { CARD_TEXT_SCALE } from './AttributeBars';

interface Figure {
  label: string;
  value: string | number;
  prefix?: string;
}

/** A row of tiles, each one number over its name. */
export function Figures({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <Row style={styles.row}>
      {figures.map(({ label, value, prefix }) => (
        <Panel
          key={label}
          grow
          spacing="none"
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          style={styles.tile}
        >
          <Text variant="title" center maxFontSizeMultiplier={1}>
            {prefix ? (
              <Text variant="heading" color="gold" maxFontSizeMultiplier={1}>
                {prefix}
              </Text>
            ) : null}
            {value}
          </Text>
          <Text variant="caption" color="muted" center maxFontSizeMultiplier={CARD_TEXT_SCALE}>
            {label}
          </Text>
        </Panel>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: { paddingHorizontal: 0, paddingVertical: gap.xs },
});
