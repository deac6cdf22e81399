import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StateNote } from '@/components/lists/StateNote';
import { Screen } from '@/components/shell/Screen';
import { commonStrings } from '@/i18n/common';
import { useWords } from '@/i18n/strings';

export default function NoSuchPageScreen(): ReactElement {
  const words = useWords(commonStrings);
  return (
    <Screen>
      <StateNote
        icon="search"
        title={words.gone}
        body={words.noSuchPage}
        actions={[{ label: words.goHome, onPress: () => router.replace('/') }]}
      />
    </Screen>
  );
}
