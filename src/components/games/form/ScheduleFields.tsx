import type { ReactElement } from 'react';
import { DURATION_MIN } from '@core/games/schemas';
import { FURTHEST_START, endOf, startOf, startProblem } from '@core/games/timing';
import { MINUTE } from '@core/time';
import { useFormats } from '@/i18n/formats';
import { gameFormStrings } from '@/i18n/gameForm';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/strings';
import { FieldFrame } from '../../forms/Field';
import type { Form } from '../../forms/useForm';
import { Row } from '../../Layout';
import { Text } from '../../Text';
import { useNow } from '../useNow';
import { withPicked } from './draft';
import type { GameDraft } from './draft';
import { StartPicker } from './StartPicker';
import { Stepper } from './Stepper';

interface ScheduleFieldsProps {
  form: Form<GameDraft>;
  /** An edited game may keep its start, however near. */
  currentStart?: string;
}

export function ScheduleFields({ form, currentStart }: ScheduleFieldsProps): ReactElement {
  const words = useWords(gameFormStrings);
  const formats = useFormats();
  const language = useLanguage();
  const { startAt, durationMin } = form.values;
  const now = useNow(startOf(form.values));
  const problem = startAt === currentStart ? null : startProblem(startAt, now);

  return (
    <>
      <FieldFrame
        corner={
          <Text variant="caption" color="gold">
            {formats.dayAndClock(startAt)}
          </Text>
        }
        label={words.when}
        error={problem?.[language] ?? form.errorOf('startAt')}
      >
        <Row wrap>
          {(['date', 'time'] as const).map((mode) => (
            <StartPicker
              key={mode}
              mode={mode}
              label={words[mode]}
              value={new Date(startAt)}
              firstDay={new Date(now)}
              lastDay={new Date(now + FURTHEST_START)}
              onPick={(picked) => form.set('startAt', withPicked(startAt, mode, picked))}
            />
          ))}
        </Row>
      </FieldFrame>
      <Stepper
        label={words.duration}
        hint={words.until(formats.clock(endOf(form.values)))}
        error={form.errorOf('durationMin')}
        value={durationMin}
        shown={formats.span(durationMin * MINUTE)}
        range={DURATION_MIN}
        step={30}
        onChange={(minutes) => form.set('durationMin', minutes)}
      />
    </>
  );
}
