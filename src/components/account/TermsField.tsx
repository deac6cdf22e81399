import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { signInStrings } from '@/i18n/signIn';
import { useWords } from '@/i18n/strings';
import { gap } from '@/theme';
import { FieldMessage } from '../forms/Field';
import { Toggle } from '../forms/Toggle';
import { Column, Row } from '../Layout';
import { TextLink } from './TextLink';

interface TermsFieldProps {
  value: boolean;
  error?: string;
  onChange(value: boolean): void;
}

/** Sign-up's one confirmation, with the two pages that it speaks of. */
export function TermsField({ value, error, onChange }: TermsFieldProps): ReactElement {
  const words = useWords(signInStrings);
  return (
    <Column spacing="none">
      <Toggle role="checkbox" label={words.terms} value={value} onChange={onChange} />
      <FieldMessage error={error} />
      <Row wrap spacing="none" style={styles.links}>
        <TextLink label={words.rules} onPress={() => router.push('/legal/rules')} />
        <TextLink label={words.privacy} onPress={() => router.push('/legal/privacy')} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ links: { columnGap: gap.lg } });
