/** The fields that hosting and editing share. What must be chosen comes first, and what must be typed last. */
import type { ReactElement, ReactNode } from 'react';
import { levelNames } from '@core/card/names';
import { LEVELS } from '@core/card/types';
import type { Court } from '@core/courts/types';
import { isTooFar } from '@core/games/rules';
import { CAPACITY } from '@core/games/schemas';
import { FORMATS } from '@core/games/types';
import type { Game } from '@core/games/types';
import { refusalPhrase } from '@core/refusal';
import { useMe } from '@/api/session';
import { gameFormStrings } from '@/i18n/gameForm';
import { gameRowStrings } from '@/i18n/gameRow';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/strings';
import { levelInks } from '@/theme';
import { Button } from '../../Button';
import { ChipChoice } from '../../Chip';
import { CourtPicker } from '../../courts/CourtPicker';
import { Field, FieldFrame, FieldMessage } from '../../forms/Field';
import { Toggle } from '../../forms/Toggle';
import type { Form } from '../../forms/useForm';
import { TITLE_LIMIT, USUAL_CAPACITY } from './draft';
import type { GameDraft } from './draft';
import { ScheduleFields } from './ScheduleFields';
import { Stepper } from './Stepper';

/** The server's refusals that one field can put right. */
export const FIELD_OF_REFUSAL = {
  overlap: 'startAt',
  full: 'capacity',
  level_gap: 'level',
  level_too_far: 'level',
} as const;

interface GameFormFieldsProps {
  form: Form<GameDraft>;
  court: Court | null;
  onCourt(court: Court): void;
  /** The game as it stands, when it is being edited. */
  editing?: Game;
  /** Stands in for a title that is left empty. */
  suggestedTitle?: string;
  /** Goes after the switches. */
  children?: ReactNode;
}

export function GameFormFields({
  form,
  court,
  onCourt,
  editing,
  suggestedTitle,
  children,
}: GameFormFieldsProps): ReactElement {
  const words = useWords(gameFormStrings);
  const terms = useWords(gameRowStrings);
  const levelWords = useWords(levelNames);
  const { values } = form;
  const myLevel = useMe()?.card?.level ?? values.level;
  const levels = LEVELS.map((level) => ({
    value: level,
    label: levelWords[level],
    ink: levelInks[level],
    disabled: isTooFar(level, myLevel),
  }));
  const followsFormat = !editing && values.capacity === USUAL_CAPACITY[values.format];

  return (
    <>
      <CourtPicker
        value={court}
        error={form.errorOf('courtId')}
        onChange={(picked) => {
          onCourt(picked);
          form.set('courtId', picked.id);
        }}
      />
      <ScheduleFields form={form} currentStart={editing?.startAt} />
      <FieldFrame
        label={words.level}
        error={form.errorOf('level')}
        hint={levels.some(({ disabled }) => disabled) ? words.levelHint : undefined}
      >
        <ChipChoice
          label={words.level}
          options={levels}
          value={values.level}
          onChange={(level) => form.set('level', level)}
        />
      </FieldFrame>
      <FieldFrame label={words.format}>
        <ChipChoice
          label={words.format}
          options={FORMATS.map((format) => ({ value: format, label: terms[format] }))}
          value={values.format}
          onChange={(format) =>
            form.setAll({
              ...values,
              format,
              ...(followsFormat && { capacity: USUAL_CAPACITY[format] }),
            })
          }
        />
      </FieldFrame>
      <Stepper
        label={words.capacity}
        hint={words.capacityHint}
        error={form.errorOf('capacity')}
        value={values.capacity}
        range={{ ...CAPACITY, least: Math.max(CAPACITY.least, editing?.joinedCount ?? 0) }}
        onChange={(capacity) => form.set('capacity', capacity)}
      />
      <Toggle
        label={words.autoApprove}
        hint={values.autoApprove ? words.autoOn : words.autoOff}
        value={values.autoApprove}
        onChange={(autoApprove) => form.set('autoApprove', autoApprove)}
      />
      {children}
      <Field
        {...form.text('title')}
        label={words.title}
        limit={TITLE_LIMIT}
        placeholder={suggestedTitle}
        hint={suggestedTitle && !values.title ? words.titleHint : undefined}
      />
      <Field
        {...form.text('feeKrw')}
        label={words.fee}
        hint={words.feeHint}
        inputMode="numeric"
        placeholder="0"
      />
      <Field
        {...form.text('note')}
        label={words.note}
        limit={1000}
        multiline
        placeholder={words.notePlaceholder}
      />
    </>
  );
}

/** The form is longer than the screen, so a fault that is out of sight is announced beside the button. */
export function GameFormFooter({
  form,
  label,
}: {
  form: Form<GameDraft>;
  label: string;
}): ReactElement {
  const language = useLanguage();
  const faulty = (Object.keys(form.values) as (keyof GameDraft)[]).some((name) =>
    form.errorOf(name),
  );
  return (
    <>
      {faulty && <FieldMessage error={refusalPhrase('invalid')[language]} />}
      <Button writes label={label} busy={form.busy} onPress={form.submit} />
    </>
  );
}
