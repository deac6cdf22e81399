import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useSiteInfo } from '@/api/site';
import { showToast } from '@/api/toasts';
import { settingsStrings } from '@/i18n/settings';
import { useWords } from '@/i18n/strings';
import { MenuRow } from '../MenuRow';

/** The operator's address, if they have set one. */
export function ContactRow(): ReactElement | null {
  const words = useWords(settingsStrings);
  const address = useSiteInfo()?.contactEmail;
  if (!address) return null;
  const write = (): void =>
    void Linking.openURL(`mailto:${address}`).catch(() =>
      showToast(words.noMailApp(address), 'plain'),
    );
  return <MenuRow icon="send" label={words.contact(address)} onPress={write} />;
}
