import { useState } from 'react';
import type { ReactElement } from 'react';
import { QUESTIONS, attributesFromAnswers } from '@core/card/selfRating';
import type { Answers } from '@core/card/selfRating';
import { buzz } from '@/device/touchFeedback';
import { builderStrings } from '@/i18n/builder';
import { useLanguage } from '@/i18n/language';
import { questionWords } from '@/i18n/selfRating';
import { useWords } from '@/i18n/strings';
import { Button } from '../../Button';
import { IconButton } from '../../IconButton';
import { Panel, Row, panelStyle } from '../../Layout';
import { Sheet } from '../../Sheet';
import { Tappable } from '../../Tappable';
import { Text } from '../../Text';
import { AttributeBars } from '../AttributeBars';
import { Suggestion } from './Advice';
import { changeDraft, currentDraft } from './draft';

/** One tap answers a question and brings the next. The sliders change only after the last. */
export function SelfRatingSheet({ onClose }: { onClose(): void }): ReactElement {
  const language = useLanguage();
  const words = useWords(builderStrings);
  const [answers, setAnswers] = useState<number[]>([]);
  const question = QUESTIONS[answers.length];

  const answer = (place: number): void => {
    buzz('pick');
    const given = [...answers, place];
    setAnswers(given);
    if (given.length < QUESTIONS.length) return;
    const named = Object.fromEntries(QUESTIONS.map((name, index) => [name, given[index]]));
    changeDraft(attributesFromAnswers(named as Answers));
  };

  return (
    <Sheet title={words.help} onClose={onClose}>
      {(close) =>
        question ? (
          <>
            <Row spacing="none">
              <IconButton
                icon="arrowLeft"
                label={words.previous}
                disabled={answers.length === 0}
                onPress={() => setAnswers(answers.slice(0, -1))}
              />
              <Text variant="label" color="muted">
                {words.step(answers.length + 1, QUESTIONS.length)}
              </Text>
            </Row>
            <Text variant="strong" role="heading" aria-live="polite">
              {questionWords[question].ask[language]}
            </Text>
            {questionWords[question].answers.map((phrase, place) => (
              <Tappable key={place} label={null} onPress={() => answer(place)} style={panelStyle}>
                <Text>{phrase[language]}</Text>
              </Tappable>
            ))}
          </>
        ) : (
          <>
            <Text role="status">{words.filled}</Text>
            <Panel>
              <AttributeBars compact attributes={currentDraft()} />
            </Panel>
            <Suggestion />
            <Button label={words.done} onPress={close} />
          </>
        )
      }
    </Sheet>
  );
}
