import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DEFAULT_LOOK } from '@core/card/look';

import { useMe } from '@/api/session';
import { Button } from '@/components/Button';
import { CardArt } from '@/components/card/CardArt';
import { CardFrame } from '@/components/card/CardFrame';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';

import { Screen } from '@/components/shell/Screen';
import { Text } from '@/components/Text';
import { commonStrings } from '@/i18n/common';
import { profileStrings } from '@/i18n/profile';
import { useWords } from '@/i18n/strings';
import { requireCard } from '@/navigation/gate';
import { gap } from '@/theme';
import { OwnProfile } from './OwnProfile';

export default function MyCardScreen(): ReactElement {
  const [words, common] = [useWords(profileStrings), useWords(commonStrings)];
  const me = useMe();
  if (me?.card) return <OwnProfile key={me.id} id={me.id} tab />;
  return (
    <Screen
      tab
      scroll
      title={common.tabProfile}
      actions={
        <IconButton
          icon="settingsCog"
          label={words.settings}
          onPress={() => router.push('/settings')}
        />
      }
    >
      <Column>
        <CardFrame frame="gold">
          <Column aria-hidden>
            <CardArt
              look={DEFAULT_LOOK}
              playstyle="slasher"
              frame="gold"
              photoUrl={null}
              height={224}
            />
          </Column>
          <Text center style={styles.pitch}>
            {words.pitch}
          </Text>
        </CardFrame>
      </Column>
      <Button label={me ? common.buildCard : common.signIn} onPress={() => requireCard('/')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ pitch: { padding: gap.sm } });
