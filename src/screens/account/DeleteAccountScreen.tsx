import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { deletionSchema } from '@core/accounts/schemas';
import { useDeleteAccount } from '@/api/auth';
import { useMe } from '@/api/session';
import { showToast } from '@/api/toasts';
import { Bullets } from '@/components/account/Bullets';
import { SignInFirst } from '@/components/account/SignInFirst';
import { Button } from '@/components/Button';
import { Field } from '@/components/forms/Field';
import { useForm } from '@/components/forms/useForm';
import { Panel } from '@/components/Layout';
import { Screen } from '@/components/shell/Screen';
import { Text } from '@/components/Text';
import { deletionStrings } from '@/i18n/deletion';
import { useWords } from '@/i18n/strings';

export default function DeleteAccountScreen(): ReactElement {
  const words = useWords(deletionStrings);
  const me = useMe();
  const form = useForm({
    initialValues: { nickname: '' },
    schema: deletionSchema(me?.nickname ?? null),
    write: useDeleteAccount(),
    onDone() {
      router.dismissTo('/');
      showToast(words.done, 'plain');
    },
  });
  if (!me) return <SignInFirst title={words.title} reason={words.signInFirst} />;
  return (
    <Screen scroll title={words.title}>
      <Panel ink="coral" spacing="md">
        <Text variant="heading" color="coral" role="heading">
          {words.final}
        </Text>
        <Bullets points={[words.atOnce, words.games, words.erased, words.stays]} />
      </Panel>
      {me.nickname && (
        <Field
          {...form.text('nickname')}
          label={words.nickname}
          hint={words.typeIt(me.nickname)}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      )}
      <Button
        writes
        ink="coral"
        icon="trash"
        label={words.confirm}
        busy={form.busy}
        onPress={form.submit}
      />
    </Screen>
  );
}
