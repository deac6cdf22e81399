/** Attaches one of the writer's own games to a post. */
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useGame, useMyGames } from '@/api/games';
import { itemsOf } from '@/api/paged';
import { commonStrings } from '@/i18n/common';
import { postFormStrings } from '@/i18n/postForm';
import { useWords } from '@/i18n/strings';
import { Button } from '../Button';
import { FieldFrame } from '../forms/Field';
import { GameListRow } from '../games/GameListRow';
import { useGameWording } from '../games/useGameWording';
import { IconButton } from '../IconButton';
import { Column, Panel, Row } from '../Layout';
import { QueryGap } from '../lists/QueryGap';
import { Sheet } from '../Sheet';
import { TabStrip } from '../TabStrip';
import { Text } from '../Text';

interface GameFieldProps {
  value: string | null;
  onChange(gameId: string | null): void;
  forReview: boolean;
  error?: string;
}

export function GameField({ value, onChange, forReview, error }: GameFieldProps): ReactElement {
  const words = useWords(postFormStrings);
  const [picking, setPicking] = useState(false);
  return (
    <FieldFrame
      label={words.game}
      error={error}
      hint={forReview ? words.reviewGameHint : words.gameHint}
    >
      {value ? (
        <ChosenGame id={value} onRemove={() => onChange(null)} />
      ) : (
        <Button
          small
          ink="blue"
          icon="calendar"
          label={words.attach}
          onPress={() => setPicking(true)}
        />
      )}
      {picking && (
        <Sheet title={words.attach} onClose={() => setPicking(false)}>
          {(close) => (
            <GameChoices
              startsOnPast={forReview}
              onPick={(id) => {
                onChange(id);
                close();
              }}
            />
          )}
        </Sheet>
      )}
    </FieldFrame>
  );
}

function ChosenGame({ id, onRemove }: { id: string; onRemove(): void }): ReactElement {
  const words = useWords(postFormStrings);
  const { loading } = useWords(commonStrings);
  const wording = useGameWording();
  const { data: game, error } = useGame(id);
  return (
    <Panel>
      <Row>
        <Column grow spacing="none">
          <Text variant="strong">{game?.title ?? error?.message ?? `${loading}…`}</Text>
          {game && (
            <Text variant="caption" color="muted">
              {wording.start(game)} · {game.court.name}
            </Text>
          )}
        </Column>
        <IconButton icon="close" ink="muted" label={words.detach} onPress={onRemove} />
      </Row>
    </Panel>
  );
}

function GameChoices({
  startsOnPast,
  onPick,
}: {
  startsOnPast: boolean;
  onPick(id: string): void;
}): ReactElement {
  const words = useWords(postFormStrings);
  const { more } = useWords(commonStrings);
  const [when, setWhen] = useState<'upcoming' | 'past'>(startsOnPast ? 'past' : 'upcoming');
  const query = useMyGames(when);
  const games = itemsOf(query.data);
  const options = (['upcoming', 'past'] as const).map((value) => ({ value, label: words[value] }));
  return (
    <Column>
      <TabStrip label={words.attach} options={options} value={when} onChange={setWhen} />
      {!query.data && <QueryGap query={query} />}
      {query.data && games.length === 0 && <Text color="muted">{words.noGames}</Text>}
      {games.map((game) => (
        <GameListRow key={game.id} game={game} onPress={() => onPick(game.id)} />
      ))}
      {query.hasNextPage && (
        <Button
          small
          ink="blue"
          label={more}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Column>
  );
}
