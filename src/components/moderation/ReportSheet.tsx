import { useRef } from 'react';
import type { ReactElement } from 'react';
import { reportSchema } from '@core/moderation/schemas';
import type { ReportInput } from '@core/moderation/schemas';
import { useFileReport } from '@/api/safety';
import { showToast } from '@/api/toasts';
import { reasonNames, reportStrings, targetNames } from '@/i18n/report';
import { useWords } from '@/i18n/strings';
import { Button } from '../Button';
import { ChipChoice } from '../Chip';
import { Field, FieldFrame } from '../forms/Field';
import { useForm } from '../forms/useForm';
import { Column } from '../Layout';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

type Kind = keyof typeof reasonNames;
export type ReportTarget = Omit<ReportInput, 'reason'>;
export type ReportDraft = { kind: Kind | null; reason: string };

interface ReportSheetProps {
  target: ReportTarget;
  /** What was entered when the sheet last closed unsent. */
  draft?: ReportDraft;
  onClose(unsent?: ReportDraft): void;
}

export default function ReportSheet({
  target,
  draft = { kind: null, reason: '' },
  onClose,
}: ReportSheetProps): ReactElement {
  const [words, reasons] = [useWords(reportStrings), useWords(reasonNames)];
  const title = words.title(useWords(targetNames)[target.targetType]);
  const sent = useRef(false);
  const form = useForm({
    initialValues: draft,
    schema: reportSchema,
    toInput: ({ kind, reason }) => ({
      ...target,
      reason: kind && kind !== 'other' ? `${reasons[kind]}\n${reason}` : reason,
    }),
    write: useFileReport(),
    onDone() {
      sent.current = true;
      onClose();
      showToast(words.sent);
    },
  });
  const { kind } = form.values;
  const details = form.text('reason');

  return (
    <Sheet title={title} onClose={() => onClose(sent.current ? undefined : form.values)}>
      <Column spacing="md">
        <FieldFrame label={words.reason} error={kind ? undefined : details.error}>
          <ChipChoice
            label={words.reason}
            options={Object.entries(reasons).map(([value, label]) => ({
              value: value as Kind,
              label,
            }))}
            value={kind}
            onChange={(chosen) => form.set('kind', chosen)}
          />
        </FieldFrame>
        {kind && (
          <Field {...details} multiline label={kind === 'other' ? words.details : words.optional} />
        )}
        <Text variant="caption" color="muted">
          {target.targetType === 'message' ? words.oneMessage : words.anonymous}
        </Text>
        <Button writes ink="coral" label={words.send} busy={form.busy} onPress={form.submit} />
      </Column>
    </Sheet>
  );
}
