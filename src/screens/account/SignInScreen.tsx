import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { signInSchema, signUpSchema } from '@core/accounts/schemas';
import type { SignInInput } from '@core/accounts/schemas';
import type { Tokens } from '@core/accounts/types';
import { useSampleSignIn, useSignIn, useSignUp } from '@/api/auth';
import { useSiteInfo } from '@/api/site';
import type { Write } from '@/api/useWrite';
import { Button } from '@/components/Button';
import { Field, FieldMessage } from '@/components/forms/Field';
import { Toggle } from '@/components/forms/Toggle';
import { useForm } from '@/components/forms/useForm';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/shell/Screen';
import { TabStrip } from '@/components/TabStrip';
import { Text } from '@/components/Text';
import { signInStrings } from '@/i18n/signIn';
import { useWords } from '@/i18n/strings';
import { continueOnboarding } from '@/navigation/gate';
import { gap } from '@/theme';

export default function SignInScreen(): ReactElement {
  const words = useWords(signInStrings);
  const site = useSiteInfo();
  const [isNew, setIsNew] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const [signIn, signUp, sampleSignIn] = [useSignIn(), useSignUp(), useSampleSignIn()];
  const form = useForm({
    initialValues: { email: '', password: '', acceptTerms: false },
    schema: isNew ? signUpSchema : signInSchema,
    write: (isNew ? signUp : signIn) as Write<SignInInput, Tokens>,
    fieldOfCode: { account_exists: 'email', bad_credentials: 'password' },
    onDone: continueOnboarding,
  });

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
          {words.pitch}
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
      <Field
        {...form.text('email')}
        label={words.email}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Field
        {...form.text('password')}
        label={words.password}
        hint={isNew ? words.passwordHint : undefined}
        secureTextEntry={!revealed}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        trailing={
          <IconButton
            icon={revealed ? 'eyeOff' : 'eye'}
            ink="muted"
            label={revealed ? words.conceal : words.reveal}
            onPress={() => setRevealed(!revealed)}
          />
        }
      />
      {isNew && (
        <Column spacing="xs">
          <Toggle
            role="checkbox"
            label={words.terms}
            value={form.values.acceptTerms}
            onChange={(value) => form.set('acceptTerms', value)}
          />
          <FieldMessage error={form.errorOf('acceptTerms')} />
        </Column>
      )}
      <Button
        writes
        label={isNew ? words.createAccount : words.signIn}
        busy={form.busy}
        onPress={form.submit}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { paddingBottom: gap.md },
  wordmark: { fontSize: 24, lineHeight: 32 },
});
