import type { ReactElement } from 'react';
import type { Mini } from '@core/card/types';
import { useBlockedPlayers, useSetBlocked } from '@/api/safety';
import { useMe } from '@/api/session';
import { showToast } from '@/api/toasts';
import { SignInFirst } from '@/components/account/SignInFirst';
import { Button } from '@/components/Button';
import { Avatar } from '@/components/card/Avatar';
import { Column, Panel, Row } from '@/components/Layout';
import { PagedList } from '@/components/lists/PagedList';
import { StateNote } from '@/components/lists/StateNote';
import { Screen } from '@/components/shell/Screen';
import { Text } from '@/components/Text';
import { settingsStrings } from '@/i18n/settings';
import { useWords } from '@/i18n/strings';

export default function BlockedPlayersScreen(): ReactElement {
  const words = useWords(settingsStrings);
  if (!useMe()) return <SignInFirst title={words.blockedPlayers} reason={words.signInFirst} />;
  return (
    <Screen title={words.blockedPlayers}>
      <BlockedList />
    </Screen>
  );
}

function BlockedList(): ReactElement {
  const words = useWords(settingsStrings);
  return (
    <PagedList
      query={useBlockedPlayers()}
      renderItem={({ item }) => <BlockedPlayer player={item} />}
      empty={<StateNote icon="userX" title={words.nobodyBlocked} body={words.howToBlock} />}
    />
  );
}

/** Not a `PlayerLine`: a blocked player's profile does not open. */
function BlockedPlayer({ player }: { player: Mini }): ReactElement {
  const words = useWords(settingsStrings);
  const setBlocked = useSetBlocked();
  const unblock = (): void =>
    setBlocked.run(
      { userId: player.id, blocked: false },
      { onDone: () => showToast(words.unblocked(player.nickname)) },
    );
  return (
    <Panel>
      <Row>
        <Avatar player={player} />
        <Column grow>
          <Text variant="strong">{player.nickname}</Text>
        </Column>
        <Button
          small
          writes
          ink="blue"
          label={words.unblock}
          spokenLabel={words.unblockWho(player.nickname)}
          busy={setBlocked.isPending}
          onPress={unblock}
        />
      </Row>
    </Panel>
  );
}
