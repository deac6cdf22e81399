import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { signInSchema, signUpSchema } from '@core/accounts/schemas';
import type { SignInInput } from '@core/accounts/schemas';
import type { Tokens } from '@core/accounts/types';
import { useSignIn, useSignUp } from '@/api/auth';
import type { Write } from '@/api/useWrite';
import { signInStrings } from '@/i18n/signIn';
import { useWords } from '@/i18n/strings';
import { continueOnboarding } from '@/navigation/gate';
import { Button } from '../Button';
import { useForm } from '../forms/useForm';
import { Column } from '../Layout';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { TermsField } from './TermsField';
import { TextLink } from './TextLink';

export function EmailForm({ isNew }: { isNew: boolean }): ReactElement {
  const words = useWords(signInStrings);
  const [signIn, signUp] = [useSignIn(), useSignUp()];
  const form = useForm({
    initialValues: { email: '', password: '', acceptTerms: false },
    schema: isNew ? signUpSchema : signInSchema,
    write: (isNew ? signUp : signIn) as Write<SignInInput, Tokens>,
    fieldOfCode: { account_exists: 'email', bad_credentials: 'password' },
    onDone: continueOnboarding,
  });
  return (
    <Column spacing="md">
      <EmailField {...form.text('email')} />
      <Column spacing="none">
        <PasswordField
          {...form.text('password')}
          label={words.password}
          isNew={isNew}
          onSubmitEditing={form.submit}
        />
        {!isNew && (
          <TextLink label={words.forgot} onPress={() => router.push('/forgot-password')} />
        )}
      </Column>
      {isNew && (
        <TermsField
          value={form.values.acceptTerms}
          error={form.errorOf('acceptTerms')}
          onChange={(value) => form.set('acceptTerms', value)}
        />
      )}
      <Button
        writes
        label={isNew ? words.createAccount : words.signIn}
        busy={form.busy}
        onPress={form.submit}
      />
    </Column>
  );
}
