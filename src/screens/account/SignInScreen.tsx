import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSampleSignIn } from '@/api/auth';
import { useSiteInfo } from '@/api/site';
import { EmailForm } from '@/components/account/EmailForm';
import { PhoneForm } from '@/components/account/PhoneForm';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/shell/Screen';
import { TabStrip } from '@/components/TabStrip';
import { Text } from '@/components/Text';
import { signInStrings } from '@/i18n/signIn';
import { useWords } from '@/i18n/strings';
import { continueOnboarding, useIsHeadedForGame } from '@/navigation/gate';
import { gap } from '@/theme';

export default function SignInScreen(): ReactElement {
  const words = useWords(signInStrings);
  const site = useSiteInfo();
  const [isNew, setIsNew] = useState(false);
  const [byPhone, setByPhone] = useState(false);
  const headedForGame = useIsHeadedForGame();
  const sampleSignIn = useSampleSignIn();

  return (
    <Screen scroll>
      <Column style={styles.brand}>
        <Text
          variant="mark"
          color="orange"
          role="heading"
          center
          maxFontSizeMultiplier={1}
          style={styles.wordmark}
        >
          COURTMATE
        </Text>
        <Text color="muted" center>
          {headedForGame ? words.pitchForGame : words.pitch}
        </Text>
      </Column>
      {site?.demo && (
        <Button
          ink="blue"
          writes
          label={words.sample}
          busy={sampleSignIn.isPending}
          onPress={() => sampleSignIn.run({}, { onDone: continueOnboarding })}
        />
      )}
      <TabStrip
        label={words.mode}
        value={isNew}
        onChange={setIsNew}
        options={[
          { value: false, label: words.signIn },
          { value: true, label: words.signUp },
        ]}
      />
      {byPhone ? <PhoneForm isNew={isNew} /> : <EmailForm isNew={isNew} />}
      {site?.phoneSignIn && (
        <Button
          small
          ink="text"
          label={byPhone ? words.withEmail : words.withPhone}
          onPress={() => setByPhone(!byPhone)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { paddingBottom: gap.md },
  wordmark: { fontSize: 24, lineHeight: 32 },
});
