import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, gap } from '@/theme';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

export function Bullets({ points }: { points: string[] }): ReactElement {
  return (
    <Column role="list">
      {points.map((point) => (
        <Row key={point} role="listitem" spacing="md" style={styles.point}>
          <View style={styles.pixel} />
          <Text grow selectable>
            {point}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  point: { alignItems: 'flex-start' },
  pixel: { width: gap.xs, height: gap.xs, marginTop: gap.sm + 1, backgroundColor: colors.gold },
});
