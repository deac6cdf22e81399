/** The parts of Game Detail that need the whole game, above and below the roster. */
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { canAnnounce, canManage, canRunBack, canSplitTeams } from '@core/games/rules';
import type { Game } from '@core/games/types';
import { gamePage } from '@/api/games';
import { commonStrings } from '@/i18n/common';
import { gameDetailStrings } from '@/i18n/gameDetail';
import { useWords } from '@/i18n/strings';
import { Button } from '../../Button';
import { CourtReviews } from '../../community/PostDigest';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';
import { AnnounceButton } from './AnnounceButton';
import { Announcements } from './Announcements';
import { CancelButton } from './CancelButton';
import { MatchNote } from './MatchNote';
import { Requests } from './Requests';

interface SectionsProps {
  game: Game;
  now: number;
}

export function AboveRoster({ game, now }: SectionsProps): ReactElement {
  const words = useWords(gameDetailStrings);
  const edit = useWords(commonStrings).edit;
  const managing = canManage(game, now);
  return (
    <>
      {canAnnounce(game, now) && (
        <Row>
          {managing && (
            <Button
              small
              grow
              ink="blue"
              icon="pencil"
              label={edit}
              onPress={() => router.push(`${gamePage(game.id)}/edit`)}
            />
          )}
          <AnnounceButton gameId={game.id} />
        </Row>
      )}
      {canRunBack(game, now) && (
        <Row>
          <Button
            small
            grow
            ink="blue"
            label={words.runItBack}
            onPress={() => router.push(`/game/new?from=${game.id}`)}
          />
          {game.status !== 'cancelled' && (
            <Button
              small
              grow
              ink="blue"
              label={words.writeReview}
              onPress={() => router.push(`/post/new?tab=review&gameId=${game.id}`)}
            />
          )}
        </Row>
      )}
      <Announcements game={game} now={now} />
      <MatchNote game={game} now={now} />
      {managing && <Requests game={game} />}
      {game.note ? (
        <Column spacing="xs">
          <Text variant="label" color="muted" role="heading">
            {words.note}
          </Text>
          <Text selectable>{game.note}</Text>
        </Column>
      ) : null}
    </>
  );
}

export function BelowRoster({ game, now }: SectionsProps): ReactElement {
  const words = useWords(gameDetailStrings);
  return (
    <>
      {canSplitTeams(game) && game.status !== 'cancelled' && (
        <Button
          small
          ink="blue"
          icon="users"
          label={words.teams}
          onPress={() => router.push(`${gamePage(game.id)}/teams`)}
        />
      )}
      {canManage(game, now) && <CancelButton game={game} />}
      <CourtReviews courtId={game.court.id} />
    </>
  );
}
