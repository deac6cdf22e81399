import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { gap } from '@/theme';
import type { Ink } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface MenuItem {
  icon: IconName;
  label: string;
  onPress(): void;
  ink?: Ink;
}

export function MenuRow({ icon, label, onPress, ink = 'text' }: MenuItem): ReactElement {
  return (
    <Tappable label={null} onPress={() => onPress()} style={styles.row}>
      <Icon name={icon} color={ink} />
      <Text variant="label" color={ink} grow>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: gap.md },
});
