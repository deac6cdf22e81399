import type { ReactElement } from 'react';
import { messageBodySchema } from '@core/chat/schemas';
import { chatStrings } from '@/i18n/chat';
import { useWords } from '@/i18n/strings';
import { accountStore } from '@/storage/stores';
import { SendBox } from '../forms/SendBox';

const useDrafts = accountStore<Record<string, string | undefined>>('chat-drafts', {});

interface ComposerProps {
  conversationId: string;
  onSend(body: string): void;
}

export function Composer({ conversationId, onSend }: ComposerProps): ReactElement {
  const words = useWords(chatStrings);
  const draft = useDrafts((drafts) => drafts[conversationId] ?? '');
  const setDraft = (text: string): void =>
    void useDrafts.setState({ [conversationId]: text || undefined });

  return (
    <SendBox
      label={words.message}
      sendLabel={words.send}
      readOnlyHint={words.readOnly}
      schema={messageBodySchema}
      value={draft}
      onChangeText={setDraft}
      onSend={(body) => {
        setDraft('');
        onSend(body);
      }}
    />
  );
}
