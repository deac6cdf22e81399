import { useState } from 'react';
import { levelNames } from '@core/card/names';
import type { Level } from '@core/card/types';
import { levelGap } from '@core/games/rules';
import type { GameRow } from '@core/games/types';
import { gamePage, useJoinGame } from '@/api/games';
import { offerReminders } from '@/api/reminders';
import { currentMe } from '@/api/session';
import { buzz } from '@/device/touchFeedback';
import { gameJoinStrings } from '@/i18n/gameJoin';
import { levelGapInWords } from '@/i18n/gameMatch';
import { currentLanguage } from '@/i18n/language';
import { wordsOf } from '@/i18n/strings';
import { requireCard } from '@/navigation/gate';
import { confirm } from '../../confirm';

export interface Joining {
  join(choices: { waitlist: boolean }): Promise<void>;
  busy: boolean;
  /** True once a tap here has won a seat. A game that is merely opened celebrates nothing. */
  justSeated: boolean;
}

function acceptsLevel(level: Level, gap: number): Promise<boolean> {
  const words = wordsOf(gameJoinStrings);
  return confirm({
    title: levelGapInWords(gap, currentLanguage()),
    body: (gap > 0 ? words.harderBody : words.easierBody)(wordsOf(levelNames)[level]),
    yes: words.joinAnyway,
  });
}

export function useJoining(game: GameRow): Joining {
  const write = useJoinGame(game.id);
  const [justSeated, setJustSeated] = useState(false);

  const join: Joining['join'] = async ({ waitlist }) => {
    if (!requireCard(gamePage(game.id))) return;
    const gap = levelGap(game.level, currentMe()?.card?.level ?? game.level);
    if (gap !== 0 && !(await acceptsLevel(game.level, gap))) return;
    write.run(
      { waitlist, acceptLevelGap: gap !== 0 },
      {
        onDone({ myState }) {
          buzz(myState === 'approved' ? 'success' : 'nudge');
          setJustSeated(myState === 'approved');
          void offerReminders();
        },
      },
    );
  };
  return { join, busy: write.isPending, justSeated };
}
