import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StateNote } from '@/components/lists/StateNote';
import { reportCrash } from '@/device/crashReports';
import { commonStrings } from '@/i18n/common';
import { useWords } from '@/i18n/strings';
import { colors } from '@/theme';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const words = useWords(commonStrings);
  useEffect(() => reportCrash(error), [error]);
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
