import { addWeeks } from 'date-fns/addWeeks';
import type { ReactElement } from 'react';
import { MAX_WEEKS } from '@core/games/schemas';
import { useFormats } from '@/i18n/formats';
import { gameFormStrings } from '@/i18n/gameForm';
import { useWords } from '@/i18n/strings';
import { Toggle } from '../../forms/Toggle';
import type { Form } from '../../forms/useForm';
import type { GameDraft } from './draft';
import { Stepper } from './Stepper';

const USUAL_WEEKS = 4;

export function RepeatFields({ form }: { form: Form<GameDraft> }): ReactElement {
  const words = useWords(gameFormStrings);
  const formats = useFormats();
  const { startAt, weeks } = form.values;
  return (
    <>
      <Toggle
        label={words.repeat}
        hint={words.repeatHint}
        value={weeks > 1}
        onChange={(repeats) => form.set('weeks', repeats ? USUAL_WEEKS : 1)}
      />
      {weeks > 1 && (
        <Stepper
          label={words.weeks}
          hint={words.until(formats.day(addWeeks(startAt, weeks - 1)))}
          error={form.errorOf('weeks')}
          value={weeks}
          range={{ least: 2, most: MAX_WEEKS }}
          onChange={(count) => form.set('weeks', count)}
        />
      )}
    </>
  );
}
