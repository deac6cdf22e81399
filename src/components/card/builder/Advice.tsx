/** What the numbers suggest, one tap from being taken. Neither part follows a drag until it ends. */
import type { ReactElement } from 'react';
import { isLevelFarOff, suggestLevel, suggestPlaystyle } from '@core/card/advice';
import { levelNames, playstyleNames } from '@core/card/names';
import { overallOf } from '@core/card/overall';
import { builderStrings } from '@/i18n/builder';
import { useWords } from '@/i18n/strings';
import { Button } from '../../Button';
import { Panel, Row } from '../../Layout';
import { Text } from '../../Text';
import { changeDraft, useDraft } from './draft';
import { useIsCramped } from './useIsCramped';

export function Suggestion(): ReactElement {
  const words = useWords(builderStrings);
  const level = useDraft((draft) => suggestLevel(overallOf(draft)));
  const playstyle = useDraft(suggestPlaystyle);
  const hasLevel = useDraft((draft) => draft.level === level);
  const hasPlaystyle = useDraft((draft) => draft.playstyle === playstyle);
  const [levelName, playstyleName] = [
    useWords(levelNames)[level],
    useWords(playstyleNames)[playstyle],
  ];
  return (
    <Panel ink="blue">
      <Text>{words.suggestion(levelName, playstyleName)}</Text>
      {!hasLevel && (
        <Button
          small
          ink="blue"
          label={words.use(levelName)}
          onPress={() => changeDraft({ level })}
        />
      )}
      {!hasPlaystyle && (
        <Button
          small
          ink="blue"
          label={words.use(playstyleName)}
          onPress={() => changeDraft({ playstyle })}
        />
      )}
    </Panel>
  );
}

/** Stands over the Save button, and never in its way. */
export function LevelNudge(): ReactElement | null {
  const words = useWords(builderStrings);
  const names = useWords(levelNames);
  const level = useDraft((draft) => {
    const overall = overallOf(draft);
    return isLevelFarOff(draft.level, overall) ? suggestLevel(overall) : null;
  });
  if (useIsCramped() || !level) return null;
  return (
    <Row role="status">
      <Text variant="caption" color="orange" grow maxFontSizeMultiplier={1.3}>
        {words.farOff(names[level])}
      </Text>
      <Button
        small
        ink="orange"
        label={names[level]}
        spokenLabel={words.use(names[level])}
        onPress={() => changeDraft({ level })}
      />
    </Row>
  );
}
