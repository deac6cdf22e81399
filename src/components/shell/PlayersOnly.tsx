import { usePathname } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useMe } from '@/api/session';
import { commonStrings } from '@/i18n/common';
import { useWords } from '@/i18n/strings';
import { requireCard } from '@/navigation/gate';
import { StateNote } from '../lists/StateNote';
import { Screen } from './Screen';

interface PlayersOnlyProps {
  title: string;
  /** What a guest would get here by signing in. */
  pitch: string;
  tab?: boolean;
  children: ReactNode;
}

/** Wraps a screen that a guest can land on, by its tab or by a link, but cannot use. */
export function PlayersOnly({ title, pitch, tab, children }: PlayersOnlyProps): ReactElement {
  const words = useWords(commonStrings);
  const me = useMe();
  const path = usePathname();
  if (me?.card) return <>{children}</>;
  const label = me ? words.buildCard : words.signIn;
  return (
    <Screen title={title} tab={tab}>
      <StateNote
        icon="user"
        title={label}
        body={pitch}
        actions={[{ label, onPress: () => requireCard(path) }]}
      />
    </Screen>
  );
}
