import type { ReactElement } from 'react';
import { levelNames, playstyleNames } from '@core/card/names';
import { LEVELS, PLAYSTYLES, POSITIONS } from '@core/card/types';
import { builderStrings } from '@/i18n/builder';
import { useLanguage } from '@/i18n/language';
import { levelMeanings, playstyleMeanings, positionNames } from '@/i18n/skillMeanings';
import { useWords } from '@/i18n/strings';
import { levelInks } from '@/theme';
import { ChipChoice } from '../../Chip';
import { FieldFrame } from '../../forms/Field';
import { changeDraft, useSettledDraft } from './draft';
import { Select } from './Select';

export function RoleFields(): ReactElement {
  const language = useLanguage();
  const words = useWords(builderStrings);
  const draft = useSettledDraft();
  return (
    <>
      <FieldFrame label={words.level} hint={levelMeanings[draft.level][language]}>
        <ChipChoice
          label={words.level}
          value={draft.level}
          options={LEVELS.map((value) => ({
            value,
            label: levelNames[value][language],
            ink: levelInks[value],
          }))}
          onChange={(level) => changeDraft({ level })}
        />
      </FieldFrame>
      <Select
        label={words.position}
        value={draft.position}
        options={POSITIONS.map((value) => ({
          value,
          label: `${value} · ${positionNames[value][language]}`,
        }))}
        onChange={(position) => changeDraft({ position })}
      />
      <Select
        label={words.playstyle}
        hint={playstyleMeanings[draft.playstyle][language]}
        value={draft.playstyle}
        options={PLAYSTYLES.map((value) => ({ value, label: playstyleNames[value][language] }))}
        onChange={(playstyle) => changeDraft({ playstyle })}
      />
    </>
  );
}
