import type { ReactElement } from 'react';
import { isSuspendedAt } from '@core/moderation/strikes';
import type { Decision, Report } from '@core/moderation/types';
import { useDecide } from '@/api/moderation';
import { showToast } from '@/api/toasts';
import { useFormats } from '@/i18n/formats';
import { moderationStrings } from '@/i18n/moderation';
import { useWords } from '@/i18n/strings';
import { Button } from '../Button';
import { confirm } from '../confirm';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

/** Hide and Dismiss on an open report; on a decided one, who decided, and Undo. */
export function ReportActions({ report }: { report: Report }): ReactElement {
  const words = useWords(moderationStrings);
  const formats = useFormats();
  const write = useDecide();

  const decide = (decision: Decision): void => {
    const outcome = { hide: words.hidden, dismiss: words.dismissed, undo: words.reopened }[
      decision
    ];
    const undo =
      decision === 'undo' ? undefined : { label: words.undo, onPress: () => decide('undo') };
    write.run({ id: report.id, decision }, { onDone: () => showToast(outcome, 'plain', undo) });
  };
  // Asks first only where Undo could not put everything back.
  const hide = async (): Promise<void> => {
    const suspends = !report.ownerSuspended && isSuspendedAt(report.strikes + 1);
    const body = [report.targetType === 'game' && words.cancelsGame, suspends && words.suspends]
      .filter(Boolean)
      .join('\n\n');
    if (
      !body ||
      (await confirm({ title: words.hideTitle, body, yes: words.hide, destructive: true }))
    )
      decide('hide');
  };

  const button = { small: true, writes: true, disabled: write.isPending };
  if (!report.decidedAt) {
    return (
      <Row>
        <Button
          {...button}
          grow
          ink="blue"
          icon="check"
          label={words.dismiss}
          onPress={() => decide('dismiss')}
        />
        <Button
          {...button}
          grow
          ink="coral"
          icon="eyeOff"
          label={words.hide}
          onPress={() => void hide()}
        />
      </Row>
    );
  }
  const actioned = report.state === 'actioned';
  return (
    <Row>
      <Column grow spacing="none">
        <Text variant="strong" color={actioned ? 'coral' : 'blue'}>
          {(actioned ? words.hiddenBy : words.dismissedBy)(
            report.decidedBy?.nickname ?? words.aModerator,
          )}
        </Text>
        <Text variant="caption" color="muted">
          {formats.dayAndClock(report.decidedAt)}
        </Text>
      </Column>
      <Button {...button} label={words.undo} onPress={() => decide('undo')} />
    </Row>
  );
}
