import { useState } from 'react';
import type { ReactElement } from 'react';
import { ATTRIBUTES } from '@core/card/types';
import { builderStrings } from '@/i18n/builder';
import { useWords } from '@/i18n/strings';
import { Button } from '../../Button';
import { Column } from '../../Layout';
import { Suggestion } from './Advice';
import { SelfRatingSheet } from './SelfRatingSheet';
import { SkillSlider } from './SkillSlider';

export function SkillFields(): ReactElement {
  const words = useWords(builderStrings);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        small
        ink="blue"
        icon="circleQuestion"
        label={words.help}
        onPress={() => setAsking(true)}
      />
      <Column spacing="md">
        {ATTRIBUTES.map((attribute) => (
          <SkillSlider key={attribute} attribute={attribute} />
        ))}
      </Column>
      <Suggestion />
      {asking && <SelfRatingSheet onClose={() => setAsking(false)} />}
    </>
  );
}
