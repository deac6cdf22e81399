import type { ComponentProps, ReactElement } from 'react';
import { signInStrings } from '@/i18n/signIn';
import { useWords } from '@/i18n/strings';
import { Field } from '../forms/Field';

export function EmailField(field: Omit<ComponentProps<typeof Field>, 'label'>): ReactElement {
  return (
    <Field
      {...field}
      label={useWords(signInStrings).email}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
