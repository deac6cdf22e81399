import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import type { TextProps } from '../Text';
import { sealed } from './sealed';

type SizerProps = Pick<TextProps, 'variant' | 'maxFontSizeMultiplier'> & { longest: string };

const Sizer = memo(function Sizer({ longest, ...text }: SizerProps) {
  return (
    <Text {...text} aria-hidden style={styles.unseen}>
      {longest}
    </Text>
  );
});

/** Text that changes during a drag. It keeps the room of its longest form, so nothing around it is laid out again. */
export function SteadyText({ longest, style, ...text }: TextProps & SizerProps): ReactElement {
  return (
    <View>
      <Sizer
        longest={longest}
        variant={text.variant}
        maxFontSizeMultiplier={text.maxFontSizeMultiplier}
      />
      <Text {...text} style={[styles.shown, style]} />
    </View>
  );
}

const styles = StyleSheet.create({ unseen: { opacity: 0 }, shown: sealed });
