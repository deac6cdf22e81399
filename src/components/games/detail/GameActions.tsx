import { useState } from 'react';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { isUpcoming } from '@core/games/timing';
import type { GameRow } from '@core/games/types';
import { calendarUrlOf, gamePage } from '@/api/games';
import { useSharePage } from '@/api/site';
import { showToast } from '@/api/toasts';
import { commonStrings } from '@/i18n/common';
import { gameDetailStrings } from '@/i18n/gameDetail';
import { useWords } from '@/i18n/strings';
import { goBack, openAsPlayer } from '@/navigation/gate';
import { IconButton } from '../../IconButton';
import type { MenuItem } from '../../MenuRow';
import { useSafetyMenu } from '../../moderation/useSafetyMenu';
import { MenuSheet } from '../../Sheet';

/** The buttons in Game Detail's header. */
export function GameActions({ game, now }: { game: GameRow; now: number }): ReactElement {
  const words = useWords(gameDetailStrings);
  const common = useWords(commonStrings);
  const sharePage = useSharePage();
  const [menuOpen, setMenuOpen] = useState(false);
  const safety = useSafetyMenu({
    targetType: 'game',
    targetId: game.id,
    owner: game.host.concealed ? null : game.host,
    onBlocked: goBack,
  });
  const postIt: MenuItem = {
    icon: 'article',
    label: words.postIt,
    onPress: () => openAsPlayer(`/post/new?tab=free&gameId=${game.id}`),
  };
  const items = isUpcoming(game, now) ? [postIt, ...safety.items] : safety.items;
  // The system hands an .ics file to its calendar, so the app needs no calendar permission.
  const addToCalendar = (): void =>
    void Linking.openURL(calendarUrlOf(game.id)).catch((error: Error) =>
      showToast(error.message, 'bad'),
    );

  return (
    <>
      {isUpcoming(game, now) && (
        <IconButton icon="calendar" label={words.addToCalendar} onPress={addToCalendar} />
      )}
      <IconButton
        icon="upload"
        label={common.share}
        onPress={() => sharePage(game.title, gamePage(game.id))}
      />
      {items.length > 0 && (
        <IconButton icon="moreHorizontal" label={common.more} onPress={() => setMenuOpen(true)} />
      )}
      {menuOpen && (
        <MenuSheet title={common.more} items={items} onClose={() => setMenuOpen(false)} />
      )}
      {safety.sheet}
    </>
  );
}
