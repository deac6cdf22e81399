import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Language } from '@core/language';
import { STRIKES_TO_SUSPEND } from '@core/moderation/strikes';
import { signOut } from '@/api/auth';
import { useMe } from '@/api/session';
import { ContactRow } from '@/components/account/ContactRow';
import { ChipChoice } from '@/components/Chip';
import { confirm } from '@/components/confirm';
import { Column, Panel } from '@/components/Layout';
import { MenuRow } from '@/components/MenuRow';
import { NotificationToggles } from '@/components/notifications/NotificationToggles';
import { Screen } from '@/components/shell/Screen';
import { Text } from '@/components/Text';
import { commonStrings } from '@/i18n/common';
import { useLanguageChoice } from '@/i18n/language';
import { settingsStrings } from '@/i18n/settings';
import { useWords } from '@/i18n/strings';
import { requireCard } from '@/navigation/gate';
import { gap } from '@/theme';

const open = (path: string) => (): void => router.push(path);

export default function SettingsScreen(): ReactElement {
  const [words, common] = [useWords(settingsStrings), useWords(commonStrings)];
  const me = useMe();
  const { chosen } = useLanguageChoice();

  const askToSignOut = async (): Promise<void> => {
    if (
      !(await confirm({ title: words.signOutTitle, body: words.signOutBody, yes: words.signOut }))
    )
      return;
    await signOut();
    router.dismissTo('/');
  };

  return (
    <Screen scroll title={words.title}>
      {me?.status === 'suspended' && (
        <Panel ink="orange">
          <Text variant="label" color="orange" role="heading">
            {words.suspendedTitle}
          </Text>
          <Text>{words.suspendedBody(STRIKES_TO_SUSPEND)}</Text>
          <ContactRow />
        </Panel>
      )}
      {me && (
        <Section title={words.notifications}>
          <NotificationToggles />
        </Section>
      )}
      <Section title={words.language}>
        <ChipChoice<Language | null>
          label={words.language}
          value={chosen}
          onChange={(language) => useLanguageChoice.setState({ chosen: language })}
          options={[
            { value: null, label: words.deviceLanguage },
            { value: 'ko', label: '한국어' },
            { value: 'en', label: 'English' },
          ]}
        />
      </Section>
      {me && (
        <Section title={words.safety}>
          <MenuRow icon="userX" label={words.blockedPlayers} onPress={open('/blocked-players')} />
          {me.isModerator && (
            <MenuRow icon="flag" label={words.reports} onPress={open('/moderation')} />
          )}
        </Section>
      )}
      <Section title={words.about}>
        <MenuRow icon="shield" label={words.rules} onPress={open('/legal/rules')} />
        <MenuRow icon="lock" label={words.privacy} onPress={open('/legal/privacy')} />
        <MenuRow icon="circleInfo" label={words.credits} onPress={open('/legal/credits')} />
        <ContactRow />
      </Section>
      <Section title={words.account}>
        {me ? (
          <>
            <MenuRow icon="logout" label={words.signOut} onPress={() => void askToSignOut()} />
            <MenuRow
              icon="trash"
              ink="coral"
              label={words.deleteAccount}
              onPress={open('/delete-account')}
            />
          </>
        ) : (
          <MenuRow icon="user" label={common.signIn} onPress={() => requireCard('/')} />
        )}
      </Section>
    </Screen>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column>
      <Text variant="label" color="muted" role="heading">
        {title}
      </Text>
      <Panel spacing="none" style={styles.section}>
        {children}
      </Panel>
    </Column>
  );
}

const styles = StyleSheet.create({ section: { paddingVertical: gap.sm } });
