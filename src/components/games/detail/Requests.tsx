/** The host's inbox for one game: who is asking, how they have behaved, and one tap to answer. */
import type { ReactElement } from 'react';
import type { Entry, Game } from '@core/games/types';
import { useDecideEntry } from '@/api/games';
import { buzz } from '@/device/touchFeedback';
import { gameHostStrings } from '@/i18n/gameHost';
import { useWords } from '@/i18n/strings';
import type { Ink } from '@/theme';
import { Button } from '../../Button';
import { Column, Panel, Row } from '../../Layout';
import { LevelTag } from '../../Tag';
import { Text } from '../../Text';
import { RosterLine, useShownName } from '../RosterLine';

export function Requests({ game }: { game: Game }): ReactElement | null {
  const words = useWords(gameHostStrings);
  const pending = game.entries.filter(({ state }) => state === 'pending');
  if (pending.length === 0) return null;
  return (
    <Column>
      <Text variant="heading" color="orange" role="heading">
        {words.requests(pending.length)}
      </Text>
      {game.seatsLeft === 0 && (
        <Text variant="caption" color="muted">
          {words.noSeatToApprove}
        </Text>
      )}
      {pending.map((entry) => (
        <Request key={entry.player.id} game={game} entry={entry} />
      ))}
    </Column>
  );
}

function Request({ game, entry }: { game: Game; entry: Entry }): ReactElement {
  const words = useWords(gameHostStrings);
  const { player, etiquette, gamesPlayed } = entry;
  const name = useShownName(player);
  const approve = useDecideEntry(game.id, player.id, 'approve');
  const decline = useDecideEntry(game.id, player.id, 'remove');

  return (
    <Panel role="group" aria-label={name}>
      <RosterLine player={player} />
      {!player.concealed && (
        <Row wrap spread>
          <LevelTag level={player.level} />
          <Figure label={words.etiquette} value={`★ ${etiquette.score.toFixed(1)}`} />
          <Figure label={words.games} value={gamesPlayed} />
          <Figure
            label={words.noShows}
            value={etiquette.noShowCount}
            ink={etiquette.noShowCount > 0 ? 'coral' : 'text'}
          />
        </Row>
      )}
      <Row>
        <Button
          small
          grow
          writes
          ink="coral"
          label={words.decline}
          spokenLabel={words.actOn(words.decline, name)}
          busy={decline.isPending}
          disabled={approve.isPending}
          onPress={() => decline.run()}
        />
        <Button
          small
          grow
          writes
          ink="green"
          label={words.approve}
          spokenLabel={words.actOn(words.approve, name)}
          busy={approve.isPending}
          disabled={game.seatsLeft === 0 || decline.isPending}
          onPress={() => approve.run(undefined, { onDone: () => buzz('nudge') })}
        />
      </Row>
    </Panel>
  );
}

function Figure({
  label,
  value,
  ink,
}: {
  label: string;
  value: string | number;
  ink?: Ink;
}): ReactElement {
  return (
    <Column spacing="none" accessible>
      <Text variant="label" color={ink} center>
        {value}
      </Text>
      <Text variant="caption" color="muted" center>
        {label}
      </Text>
    </Column>
  );
}
