import { useState } from 'react';
import type { ComponentProps, ReactElement } from 'react';
import { signInStrings } from '@/i18n/signIn';
import { useWords } from '@/i18n/strings';
import { Field } from '../forms/Field';
import { IconButton } from '../IconButton';

export function PasswordField({
  isNew,
  ...field
}: ComponentProps<typeof Field> & { isNew: boolean }): ReactElement {
  const words = useWords(signInStrings);
  const [revealed, setRevealed] = useState(false);
  return (
    <Field
      {...field}
      hint={isNew ? words.passwordHint : undefined}
      secureTextEntry={!revealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={revealed ? 'eyeOff' : 'eye'}
          ink="muted"
          label={revealed ? words.conceal : words.reveal}
          onPress={() => setRevealed(!revealed)}
        />
      }
    />
  );
}
