/** A yes-or-no question, asked from anywhere: `if (await confirm({…}))`. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { create } from 'zustand';
import { commonStrings } from '@/i18n/common';
import { useWords } from '@/i18n/strings';
import { COLUMN_WIDTH, gap } from '@/theme';
import { Button } from './Button';
import { Panel, Row } from './Layout';
import { Text } from './Text';

interface Question {
  title: string;
  body?: string;
  yes: string;
  no?: string;
  destructive?: boolean;
}

const useQuestion = create<{ asked?: Question & { answer(yes: boolean): void } }>(() => ({}));

export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState().asked?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useQuestion.setState({ asked: undefined });
      resolve(yes);
    };
    useQuestion.setState({ asked: { ...question, answer } });
  });
}

export function ConfirmHost(): ReactElement | null {
  const words = useWords(commonStrings);
  const { asked } = useQuestion();
  if (!asked) return null;
  const ink = asked.destructive ? 'coral' : 'gold';
  return (
    <Portal>
      <Modal
        visible
        onDismiss={() => asked.answer(false)}
        overlayAccessibilityLabel={words.close}
        contentContainerStyle={styles.frame}
      >
        <Panel
          ink={ink}
          spacing="lg"
          role="alertdialog"
          aria-label={asked.title}
          style={styles.panel}
        >
          <Text variant="heading" color={ink} role="heading">
            {asked.title}
          </Text>
          {asked.body ? <Text>{asked.body}</Text> : null}
          <Row>
            <Button
              small
              grow
              ink="muted"
              label={asked.no ?? words.cancel}
              onPress={() => asked.answer(false)}
            />
            <Button small grow ink={ink} label={asked.yes} onPress={() => asked.answer(true)} />
          </Row>
        </Panel>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', width: '88%', maxWidth: COLUMN_WIDTH - 2 * gap.xl },
  panel: { padding: gap.lg },
});
