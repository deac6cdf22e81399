import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { newPasswordSchema } from '@core/accounts/schemas';
import { useResetPassword } from '@/api/auth';
import { showToast } from '@/api/toasts';
import { PasswordField } from '@/components/account/PasswordField';
import { Button } from '@/components/Button';
import { useForm } from '@/components/forms/useForm';
import { StateNote } from '@/components/lists/StateNote';
import { Screen } from '@/components/shell/Screen';
import { Text } from '@/components/Text';
import { resetStrings } from '@/i18n/passwordReset';
import { useWords } from '@/i18n/strings';

export default function ResetPasswordScreen(): ReactElement {
  const { token } = useLocalSearchParams<{ token?: string }>();
  return token ? <NewPassword key={token} token={token} /> : <Redirect href="/forgot-password" />;
}

function NewPassword({ token }: { token: string }): ReactElement {
  const words = useWords(resetStrings);
  const form = useForm({
    initialValues: { token, password: '' },
    schema: newPasswordSchema,
    write: useResetPassword(),
    fieldOfCode: { bad_credentials: 'token' },
    onDone() {
      showToast(words.changed);
      router.replace('/sign-in');
    },
  });
  const deadLink = form.errorOf('token');
  return (
    <Screen scroll title={words.title}>
      {deadLink ? (
        <StateNote
          icon="link"
          title={words.deadLink}
          body={deadLink}
          actions={[{ label: words.newLink, onPress: () => router.replace('/forgot-password') }]}
        />
      ) : (
        <>
          <Text>{words.endsSignIns}</Text>
          <PasswordField
            {...form.text('password')}
            isNew
            label={words.newPassword}
            onSubmitEditing={form.submit}
          />
          <Button writes label={words.change} busy={form.busy} onPress={form.submit} />
        </>
      )}
    </Screen>
  );
}
