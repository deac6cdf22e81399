import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { commonStrings } from '@/i18n/common';
import { useWords } from '@/i18n/strings';
import { requireCard } from '@/navigation/gate';
import { StateNote } from '../lists/StateNote';
import { Screen } from '../shell/Screen';

/** What a guest sees on a page that needs an account but no card. */
export function SignInFirst({ title, reason }: { title: string; reason: string }): ReactElement {
  const label = useWords(commonStrings).signIn;
  const path = usePathname();
  return (
    <Screen title={title}>
      <StateNote
        icon="user"
        title={label}
        body={reason}
        actions={[{ label, onPress: () => requireCard(path) }]}
      />
    </Screen>
  );
}
