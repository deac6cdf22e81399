import { useState } from 'react';
import type { ReactElement } from 'react';
import type { Game, SeriesScope } from '@core/games/types';
import { useCancelGame } from '@/api/games';
import { gameHostStrings } from '@/i18n/gameHost';
import { useWords } from '@/i18n/strings';
import { Button } from '../../Button';
import { confirm } from '../../confirm';
import { MenuSheet } from '../../Sheet';

/** In a weekly series, it first asks how many games are meant. */
export function CancelButton({ game }: { game: Game }): ReactElement {
  const words = useWords(gameHostStrings);
  const cancel = useCancelGame(game.id);
  const [choosing, setChoosing] = useState(false);
  const later = game.laterInSeries;

  const ask = async (scope: SeriesScope): Promise<void> => {
    const title = words.cancelTitle(scope === 'one' ? 1 : later + 1);
    const question = { title, body: words.cancelBody, yes: words.cancelYes, no: words.keep };
    if (await confirm({ ...question, destructive: true })) cancel.run(scope);
  };
  return (
    <>
      <Button
        small
        writes
        ink="coral"
        label={words.cancelGame}
        busy={cancel.isPending}
        onPress={() => (later > 0 ? setChoosing(true) : void ask('one'))}
      />
      {choosing && (
        <MenuSheet
          title={words.cancelGame}
          onClose={() => setChoosing(false)}
          items={[
            { icon: 'calendar', label: words.thisGame, onPress: () => void ask('one') },
            { icon: 'repeat', label: words.thisAndLater(later), onPress: () => void ask('later') },
          ]}
        />
      )}
    </>
  );
}
