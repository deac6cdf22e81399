/** Who is playing, and for the host, who is in line. */
import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { canManage } from '@core/games/rules';
import { isUpcoming } from '@core/games/timing';
import type { Entry, EntryState, SeatedPlayer } from '@core/games/types';
import { useDecideEntry } from '@/api/games';
import { useIsOnline } from '@/api/online';
import { gameDetailStrings } from '@/i18n/gameDetail';
import { gameHostStrings } from '@/i18n/gameHost';
import { gameRowStrings } from '@/i18n/gameRow';
import { useWords } from '@/i18n/strings';
import { colors, gap } from '@/theme';
import { confirm } from '../../confirm';
import { IconButton } from '../../IconButton';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';
import { RosterLine, useShownName } from '../RosterLine';
import { SeatsMeter } from '../SeatsMeter';
import type { ShownGame } from './shownGame';

export function Roster({ game, now }: { game: ShownGame; now: number }): ReactElement {
  const words = useWords(gameDetailStrings);
  const hostWords = useWords(gameHostStrings);
  const full = useWords(gameRowStrings).full;
  const inState = (wanted: EntryState): Entry[] =>
    game.entries?.filter(({ state }) => state === wanted) ?? [];
  const waitlisted = inState('waitlisted');
  const managing = canManage(game, now);
  const lineOf = (entry: Entry, tag?: string): ReactElement => (
    <EntryLine
      key={entry.player.id}
      gameId={game.id}
      entry={entry}
      tag={tag}
      removable={managing}
    />
  );
  const seats = [
    game.seatsLeft > 0 ? words.seatsLeft(game.seatsLeft) : full,
    ...(game.waitlistCount ? [words.inLine(game.waitlistCount)] : []),
  ];

  return (
    <Column spacing="none">
      <Row wrap spread>
        <Text variant="heading" role="heading">
          {words.roster(game.joinedCount, game.capacity)}
        </Text>
        {isUpcoming(game, now) && (
          <Row>
            <SeatsMeter game={game} />
            <Text variant="caption" color="muted">
              {seats.join(' · ')}
            </Text>
          </Row>
        )}
      </Row>
      <RosterLine player={game.host} standing={game.hostStanding} tag={words.hostTag} />
      {inState('approved').map((entry) => lineOf(entry))}
      {managing && waitlisted.length > 0 && (
        <>
          <Text variant="heading" role="heading" style={styles.lineHeading}>
            {hostWords.waitlist(waitlisted.length)}
          </Text>
          {waitlisted.map((entry, index) => lineOf(entry, hostWords.place(index + 1)))}
        </>
      )}
    </Column>
  );
}

interface EntryLineProps {
  gameId: string;
  entry: Entry;
  tag?: string;
  removable: boolean;
}

/** Memoised, so that a join draws one sprite and not twenty. */
const EntryLine = memo(function EntryLine({ gameId, entry, tag, removable }: EntryLineProps) {
  return (
    <View style={styles.ruled}>
      <RosterLine
        player={entry.player}
        standing={entry}
        tag={tag}
        trailing={removable && <RemoveButton gameId={gameId} player={entry.player} />}
      />
    </View>
  );
});

function RemoveButton({ gameId, player }: { gameId: string; player: SeatedPlayer }): ReactElement {
  const words = useWords(gameHostStrings);
  const name = useShownName(player);
  const online = useIsOnline();
  const remove = useDecideEntry(gameId, player.id, 'remove');
  const ask = async (): Promise<void> => {
    const question = { title: words.removeTitle(name), body: words.removeBody, yes: words.remove };
    if (await confirm({ ...question, destructive: true })) remove.run();
  };
  return (
    <IconButton
      icon="userX"
      ink="coral"
      label={words.actOn(words.remove, name)}
      disabled={!online || remove.isPending}
      onPress={() => void ask()}
    />
  );
}

const styles = StyleSheet.create({
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  lineHeading: { paddingVertical: gap.sm },
});
