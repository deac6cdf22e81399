import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Bullets } from '@/components/account/Bullets';
import { ContactRow } from '@/components/account/ContactRow';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/shell/Screen';
import { Text } from '@/components/Text';
import { useLanguage } from '@/i18n/language';
import { credits } from '@/i18n/legal/credits';
import { privacy } from '@/i18n/legal/privacy';
import { rules } from '@/i18n/legal/rules';
import { settingsStrings } from '@/i18n/settings';
import { useWords } from '@/i18n/strings';

const PAGES = { rules, privacy, credits };

const isPage = (name: string): name is keyof typeof PAGES => Object.keys(PAGES).includes(name);

export default function LegalScreen(): ReactElement {
  const titles = useWords(settingsStrings);
  const language = useLanguage();
  const { page } = useLocalSearchParams<{ page: string }>();
  if (!isPage(page)) return <Redirect href="/settings" />;
  return (
    <Screen scroll title={titles[page]}>
      {/* Focusable, so that a keyboard can scroll a page that has no controls. */}
      <Column spacing="xl" tabIndex={0}>
        {PAGES[page].map(({ heading, points }) => (
          <Column key={heading.en}>
            <Text variant="heading" role="heading">
              {heading[language]}
            </Text>
            <Bullets points={points.map((point) => point[language])} />
          </Column>
        ))}
      </Column>
      <ContactRow />
    </Screen>
  );
}
