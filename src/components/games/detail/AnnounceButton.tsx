import { useState } from 'react';
import type { ReactElement } from 'react';
import { announcementSchema } from '@core/games/schemas';
import { useAnnounce } from '@/api/games';
import { gameHostStrings } from '@/i18n/gameHost';
import { useWords } from '@/i18n/strings';
import { Button } from '../../Button';
import { Field } from '../../forms/Field';
import { useDiscardGuard } from '../../forms/useDiscardGuard';
import { useForm } from '../../forms/useForm';
import { Sheet } from '../../Sheet';

export function AnnounceButton({ gameId }: { gameId: string }): ReactElement {
  // Each announcement gets a form of its own.
  const [sent, setSent] = useState(0);
  return <Composer key={sent} gameId={gameId} onSent={() => setSent(sent + 1)} />;
}

/** The form outlives its sheet, so closing the sheet loses nothing. */
function Composer({ gameId, onSent }: { gameId: string; onSent(): void }): ReactElement {
  const words = useWords(gameHostStrings);
  const [open, setOpen] = useState(false);
  const form = useForm({
    initialValues: { body: '' },
    schema: announcementSchema,
    write: useAnnounce(gameId),
    onDone: onSent,
  });
  useDiscardGuard(form.dirty);

  return (
    <>
      <Button
        small
        grow
        writes
        ink="blue"
        icon="megaphone"
        label={words.announce}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={words.announce} onClose={() => setOpen(false)}>
          <Field
            {...form.text('body')}
            multiline
            autoFocus
            label={words.announcement}
            hint={words.announcementHint}
          />
          <Button writes label={words.send} busy={form.busy} onPress={form.submit} />
        </Sheet>
      )}
    </>
  );
}
