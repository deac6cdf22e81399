import type { ReactElement } from 'react';
import { matchOf } from '@core/games/match';
import { holdsTime } from '@core/games/rules';
import { isUpcoming } from '@core/games/timing';
import type { Game } from '@core/games/types';
import { useMe } from '@/api/session';
import { matchInWords } from '@/i18n/gameMatch';
import { useLanguage } from '@/i18n/language';
import { matchInks } from '@/theme';
import { Panel } from '../../Layout';
import { Text } from '../../Text';

/** How the game fits the viewer's card, for as long as they are still choosing. */
export function MatchNote({ game, now }: { game: Game; now: number }): ReactElement | null {
  const card = useMe()?.card;
  const language = useLanguage();
  if (!card || holdsTime(game.myState) || !isUpcoming(game, now)) return null;
  const match = matchOf(card, game);
  const { verdict, reasons } = matchInWords(match, language);
  const ink = matchInks[match.grade];
  return (
    <Panel ink={ink} spacing="xs">
      <Text variant="label" color={ink}>
        {verdict}
      </Text>
      <Text variant="caption">{reasons}</Text>
    </Panel>
  );
}
