import { useRef } from 'react';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { TextInput, TextInputKeyPressEvent } from 'react-native';
import { messageBodySchema } from '@core/chat/schemas';
import { checkInput } from '@core/validation';
import { useIsOnline } from '@/api/online';
import { useMe } from '@/api/session';
import { chatStrings } from '@/i18n/chat';
import { commonStrings } from '@/i18n/common';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/strings';
import { accountStore } from '@/storage/stores';
import { FieldMessage, TextBox } from '../forms/Field';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';

const useDrafts = accountStore<Record<string, string | undefined>>('chat-drafts', {});

/** In a browser Enter sends, unless it is finishing a Hangul syllable or comes with Shift. */
function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing, keyCode } = nativeEvent as Partial<KeyboardEvent>;
  // Safari ends the composition before this event, and marks the event with the code 229.
  return key === 'Enter' && !shiftKey && !isComposing && keyCode !== 229;
}

interface ComposerProps {
  conversationId: string;
  onSend(body: string): void;
}

export function Composer({ conversationId, onSend }: ComposerProps): ReactElement {
  const words = useWords(chatStrings);
  const { offline } = useWords(commonStrings);
  const language = useLanguage();
  const input = useRef<TextInput>(null);
  const draft = useDrafts((drafts) => drafts[conversationId] ?? '');
  const setDraft = (text: string): void =>
    void useDrafts.setState({ [conversationId]: text || undefined });

  const online = useIsOnline();
  const suspended = useMe()?.status === 'suspended';
  const checked = checkInput(messageBodySchema, { body: draft });
  const error = draft.trim() ? checked.fields?.body?.[language] : undefined;
  const body = online && !suspended && !checked.fields ? checked.value.body : undefined;

  const send = (): void => {
    if (!body) return;
    // Ends the syllable being composed, or the keyboard would type it again into the emptied box.
    // Android ends it by itself when the text is replaced, and would drop its keyboard here.
    if (Platform.OS !== 'android') input.current?.blur();
    setDraft('');
    input.current?.focus();
    onSend(body);
  };
  const sendOnEnter = (event: TextInputKeyPressEvent): void => {
    if (!isSendKey(event)) return;
    event.preventDefault();
    send();
  };

  return (
    <Column spacing="xs">
      <FieldMessage
        error={error}
        hint={suspended ? words.readOnly : online ? undefined : offline}
      />
      <Row style={styles.row}>
        <Column grow>
          <TextBox
            ref={input}
            label={words.message}
            placeholder={words.message}
            value={draft}
            onChangeText={setDraft}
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
          label={words.send}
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
