import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

interface TextLinkProps {
  label: string;
  onPress(): void;
  role?: 'link' | 'button';
}

/** A lesser action beside a form's button. */
export function TextLink({ label, onPress, role = 'link' }: TextLinkProps): ReactElement {
  return (
    <Tappable label={null} role={role} onPress={() => onPress()} style={styles.link}>
      <Text color="blue" style={styles.words}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', flexShrink: 1 },
  words: { textDecorationLine: 'underline' },
});
