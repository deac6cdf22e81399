import type { ReactElement } from 'react';
import { useBadges } from '@/api/badges';
import { bellStrings } from '@/i18n/bell';
import { commonStrings } from '@/i18n/common';
import { useWords } from '@/i18n/strings';
import { openAsPlayer } from '@/navigation/gate';
import { IconButton } from '../IconButton';

export function BellButton(): ReactElement {
  const { notifications } = useWords(bellStrings);
  const { unread } = useWords(commonStrings);
  const count = useBadges((badges) => badges.notifications);
  return (
    <IconButton
      icon="bell"
      label={count ? `${notifications}, ${unread(count)}` : notifications}
      count={count}
      onPress={() => openAsPlayer('/notifications')}
    />
  );
}
