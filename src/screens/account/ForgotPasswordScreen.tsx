import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { resetRequestSchema } from '@core/accounts/schemas';
import { useRequestReset } from '@/api/auth';
import { useSiteInfo } from '@/api/site';
import { ContactRow } from '@/components/account/ContactRow';
import { EmailField } from '@/components/account/EmailField';
import { Button } from '@/components/Button';
import { useForm } from '@/components/forms/useForm';
import { StateNote } from '@/components/lists/StateNote';
import { Screen } from '@/components/shell/Screen';
import { Text } from '@/components/Text';
import { resetStrings } from '@/i18n/passwordReset';
import { useWords } from '@/i18n/strings';

export default function ForgotPasswordScreen(): ReactElement {
  const words = useWords(resetStrings);
  const byMail = useSiteInfo()?.passwordResetByMail ?? true;
  return (
    <Screen scroll title={words.title}>
      {byMail ? (
        <RequestForm />
      ) : (
        <>
          <Text variant="heading" role="heading">
            {words.askTitle}
          </Text>
          <Text>{words.askBody}</Text>
          <ContactRow />
        </>
      )}
    </Screen>
  );
}

function RequestForm(): ReactElement {
  const words = useWords(resetStrings);
  const [sent, setSent] = useState(false);
  const form = useForm({
    initialValues: { email: '' },
    schema: resetRequestSchema,
    write: useRequestReset(),
    fieldOfCode: { rate_limited: 'email' },
    onDone: () => setSent(true),
  });
  if (sent) {
    return (
      <StateNote
        icon="send"
        title={words.sentTitle}
        body={words.sentBody(form.values.email.trim())}
        actions={[
          { label: words.backToSignIn, onPress: () => router.dismissTo('/sign-in') },
          { label: words.sendAgain, onPress: () => setSent(false) },
        ]}
      />
    );
  }
  return (
    <>
      <Text>{words.intro}</Text>
      <EmailField {...form.text('email')} onSubmitEditing={form.submit} />
      <Button writes label={words.send} busy={form.busy} onPress={form.submit} />
    </>
  );
}
