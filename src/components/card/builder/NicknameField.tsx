import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { nicknameSchema } from '@core/card/schemas';
import { refusalPhrase } from '@core/refusal';
import { visibleLength } from '@core/text';
import { checkInput } from '@core/validation';
import { useIsNicknameFree } from '@/api/players';
import { useMe } from '@/api/session';
import { builderStrings } from '@/i18n/builder';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/strings';
import { gap } from '@/theme';
import { Field } from '../../forms/Field';
import { Icon } from '../../Icon';
import { Column } from '../../Layout';

const TYPING_PAUSE = 250;
const LONGEST = 16;

interface NicknameFieldProps {
  value: string;
  error?: string;
  onChangeText(text: string): void;
}

/** Says whether the name is free each time typing pauses. */
export function NicknameField({ value, error, onChangeText }: NicknameFieldProps): ReactElement {
  const language = useLanguage();
  const words = useWords(builderStrings);
  const saved = useMe()?.nickname;
  const [paused, setPaused] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setPaused(value), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [value]);

  const checked = checkInput(nicknameSchema, { nickname: value });
  const asked = paused === value && !checked.fields && checked.value.nickname !== saved;
  const free = useIsNicknameFree(asked ? checked.value.nickname : undefined);
  // One character is a name on its way, not a mistake.
  const fault =
    paused === value && visibleLength(value.trim()) > 1 ? checked.fields?.nickname : undefined;
  const shownError =
    error ?? (free === false ? refusalPhrase('nickname_taken') : fault)?.[language];
  return (
    <Field
      label={words.nickname}
      value={value}
      onChangeText={onChangeText}
      limit={LONGEST}
      error={shownError}
      hint={free ? words.nicknameFree : words.nicknameHint}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      trailing={
        free && !shownError ? (
          <Column style={{ paddingRight: gap.sm }}>
            <Icon name="check" color="green" />
          </Column>
        ) : null
      }
    />
  );
}
