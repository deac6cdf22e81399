import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StateNote } from '@/components/lists/StateNote';
import { commonStrings } from '@/i18n/common';
import { useWords } from '@/i18n/strings';
import { colors } from '@/theme';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const words = useWords(commonStrings);
  return (
    <View style={{ flex: 1, backgroundColor: colors.ground }}>
      <StateNote
        icon="warningDiamond"
        title={words.crashed}
        body={words.crashedHint}
        actions={[{ label: words.retry, onPress: () => void retry() }]}
      />
    </View>
  );
}
