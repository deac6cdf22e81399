import type { ReactElement } from 'react';
import type { BadgeKind } from '@core/card/honours';
import { cardStrings } from '@/i18n/card';
import { useWords } from '@/i18n/strings';
import { Icon } from '../Icon';
import type { IconName } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

const ICONS: Record<BadgeKind, IconName> = {
  played: 'trophy',
  hosted: 'crown',
  onTime: 'alarmClock',
};

interface BadgeProps {
  kind: BadgeKind;
  milestone: number;
  earned?: boolean;
}

export function Badge({ kind, milestone, earned }: BadgeProps): ReactElement {
  const ink = earned ? 'gold' : 'muted';
  return (
    <Row spacing="xs">
      <Icon name={ICONS[kind]} color={ink} size={18} />
      <Text variant="tag" color={ink}>
        {useWords(cardStrings)[kind](milestone)}
      </Text>
    </Row>
  );
}
