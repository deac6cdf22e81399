import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { Team } from '@core/games/types';
import { codeOf } from '@/api/failure';
import { useTeams } from '@/api/games';
import { useWatchGame } from '@/api/socket';
import { Button } from '@/components/Button';
import { AttributeBars } from '@/components/card/AttributeBars';
import { RosterLine } from '@/components/games/RosterLine';
import { Column, Panel, Row } from '@/components/Layout';
import { QueryGap } from '@/components/lists/QueryGap';
import { StateNote } from '@/components/lists/StateNote';
import { Screen } from '@/components/shell/Screen';
import { Text } from '@/components/Text';
import { buzz } from '@/device/touchFeedback';
import { gameTeamsStrings } from '@/i18n/gameTeams';
import { useWords } from '@/i18n/strings';

export default function TeamsScreen(): ReactElement {
  const words = useWords(gameTeamsStrings);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTeams(id);
  useWatchGame(id);
  const [wanted, setWanted] = useState(0);
  const tooFew = codeOf(query.error) === 'wrong_state';
  const splits = query.data && !tooFew ? [query.data, ...query.data.alternatives] : [];
  const rank = wanted < splits.length ? wanted : 0;
  const split = splits[rank];

  if (!split) {
    return (
      <Screen scroll title={words.title}>
        {tooFew ? (
          <StateNote icon="users" title={words.tooFew} body={words.tooFewHint} />
        ) : (
          <QueryGap query={query} />
        )}
      </Screen>
    );
  }
  const isLast = rank === splits.length - 1;
  const showNext = (): void => {
    buzz('pick');
    setWanted(isLast ? 0 : rank + 1);
  };
  return (
    <Screen
      scroll
      title={words.title}
      footer={
        splits.length > 1 && (
          <Button icon="shuffle" label={isLast ? words.first : words.next} onPress={showNext} />
        )
      }
    >
      <Column spacing="none" role="status">
        <Text variant="heading">
          {rank === 0 ? words.fairest : words.rank(rank + 1, splits.length)}
        </Text>
        <Text variant="caption" color="muted">
          {words.gap(split.gap.toFixed(1))}
        </Text>
      </Column>
      <LineUp team={split.teams[0]} ink="gold" />
      <LineUp team={split.teams[1]} ink="blue" />
    </Screen>
  );
}

function LineUp({ team, ink }: { team: Team; ink: 'gold' | 'blue' }): ReactElement {
  const words = useWords(gameTeamsStrings);
  return (
    <Panel ink={ink} role="group" aria-label={words[ink]}>
      <Row spread wrap>
        <Text variant="heading" color={ink} role="heading">
          {words[ink]}
        </Text>
        <Text variant="heading" color={ink}>
          {words.average(team.overall.toFixed(1))}
        </Text>
      </Row>
      <Column spacing="none">
        {team.players.map((player) => (
          <RosterLine key={player.id} player={player} />
        ))}
      </Column>
      <AttributeBars compact attributes={team.attributes} ink={ink} />
    </Panel>
  );
}
