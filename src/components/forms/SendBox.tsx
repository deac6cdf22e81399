/** A growing text box with a send button, for a screen's footer. */
import { useImperativeHandle, useRef } from 'react';
import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { TextInput, TextInputKeyPressEvent } from 'react-native';
import type { Schema } from 'yup';
import { checkInput } from '@core/validation';
import { useIsOnline } from '@/api/online';
import { useMe } from '@/api/session';
import { commonStrings } from '@/i18n/common';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/strings';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { FieldMessage, TextBox } from './Field';

/** In a browser Enter sends, unless it is finishing a Hangul syllable or comes with Shift. */
function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing, keyCode } = nativeEvent as Partial<KeyboardEvent>;
  // Safari ends the composition before this event, and marks the event with the code 229.
  return key === 'Enter' && !shiftKey && !isComposing && keyCode !== 229;
}

export interface SendBoxHandle {
  focus(): void;
}

interface SendBoxProps {
  label: string;
  sendLabel: string;
  /** Tells a suspended user why they cannot send. */
  readOnlyHint: string;
  schema: Schema<{ body: string }>;
  value: string;
  onChangeText(text: string): void;
  onSend(body: string): void;
  busy?: boolean;
  ref?: Ref<SendBoxHandle>;
}

export function SendBox({
  label,
  sendLabel,
  readOnlyHint,
  schema,
  value,
  onChangeText,
  onSend,
  busy,
  ref,
}: SendBoxProps): ReactElement {
  const { offline } = useWords(commonStrings);
  const language = useLanguage();
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), []);

  const online = useIsOnline();
  const suspended = useMe()?.status === 'suspended';
  const checked = checkInput(schema, { body: value });
  const error = value.trim() ? checked.fields?.body?.[language] : undefined;
  const body = online && !suspended && !busy && !checked.fields ? checked.value.body : undefined;

  const send = (): void => {
    if (!body) return;
    // Ends the syllable being composed, or the keyboard would type it again into the emptied box.
    // Android ends it by itself when the text is replaced, and would drop its keyboard here.
    if (Platform.OS !== 'android') input.current?.blur();
    onSend(body);
    input.current?.focus();
  };
  const sendOnEnter = (event: TextInputKeyPressEvent): void => {
    if (!isSendKey(event)) return;
    event.preventDefault();
    send();
  };

  return (
    <Column spacing="xs">
      <FieldMessage error={error} hint={suspended ? readOnlyHint : online ? undefined : offline} />
      <Row style={styles.row}>
        <Column grow>
          <TextBox
            ref={input}
            label={label}
            placeholder={label}
            value={value}
            onChangeText={onChangeText}
            invalid={Boolean(error)}
            multiline
            style={styles.input}
            {...(Platform.OS === 'web' && { rows: 1, onKeyPress: sendOnEnter })}
          />
        </Column>
        <IconButton
          framed
          icon="send"
          ink="gold"
          label={sendLabel}
          disabled={!body}
          onPress={send}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: {
    minHeight: 48,
    maxHeight: 128,
    paddingVertical: 13,
    lineHeight: 22,
    // A phone's box grows with its text by itself.
    ...Platform.select({ web: { fieldSizing: 'content' } as object }),
  },
});
