/** The foot of Game Detail: the main button, why it says what it says, and the ways round it. */
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { canLeave } from '@core/games/rules';
import { cutOffOf } from '@core/games/timing';
import { refusalPhrase } from '@core/refusal';
import { useOpenChat } from '@/api/chat';
import { gamePage, useLeaveGame } from '@/api/games';
import { useMe } from '@/api/session';
import { gameDetailStrings } from '@/i18n/gameDetail';
import { gameJoinStrings } from '@/i18n/gameJoin';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/strings';
import { Button } from '../../Button';
import { confirm } from '../../confirm';
import { IconButton } from '../../IconButton';
import { Row } from '../../Layout';
import { Text } from '../../Text';
import { MainButton } from './MainButton';
import type { ShownGame } from './shownGame';
import { stanceOf } from './stance';
import type { Stance } from './stance';
import { useJoining } from './useJoining';

interface JoinBarProps {
  game: ShownGame;
  now: number;
}

export function JoinBar({ game, now }: JoinBarProps): ReactElement {
  const words = useWords(gameJoinStrings);
  const stance = stanceOf(game, useMe(), now);
  const joining = useJoining(game);
  const explanation = useExplanation(game, stance);
  const { clash } = game;

  return (
    <>
      {explanation ? (
        <Text variant="caption" color="muted" role="status">
          {explanation}
        </Text>
      ) : null}
      {stance === 'overlap' && clash && (
        <Button
          small
          ink="blue"
          label={words.seeClash}
          onPress={() => router.push(gamePage(clash.id))}
        />
      )}
      {stance === 'full' && (
        <Button
          small
          writes
          icon="hourglass"
          label={words.joinWaitlist(game.waitlistCount ?? 0)}
          busy={joining.busy}
          onPress={() => void joining.join({ waitlist: true })}
        />
      )}
      <Row>
        {game.myState !== 'host' && !game.blocked && !game.host.concealed && (
          <MessageHostButton game={game} />
        )}
        <MainButton game={game} stance={stance} joining={joining} />
        {canLeave(game, now) && <LeaveButton game={game} now={now} />}
      </Row>
    </>
  );
}

function useExplanation(game: ShownGame, stance: Stance): string | null {
  const words = useWords(gameJoinStrings);
  const language = useLanguage();
  switch (stance) {
    case 'pending':
      return words.pendingHint;
    case 'waitlisted':
      return game.clash ? words.waitlistClashHint : words.waitlistHint;
    case 'cancelled':
      return words.cancelledHint;
    case 'blocked':
    case 'removed':
    case 'closed':
    case 'level_too_far':
    case 'overlap':
      return refusalPhrase(stance)[language];
    default:
      return null;
  }
}

function MessageHostButton({ game }: { game: ShownGame }): ReactElement {
  const words = useWords(gameDetailStrings);
  const openChat = useOpenChat();
  return (
    <IconButton
      framed
      icon="messageText"
      ink="blue"
      label={words.messageHost}
      onPress={() =>
        openChat.run({ userId: game.host.id, subjectType: 'game', subjectId: game.id })
      }
    />
  );
}

function LeaveButton({ game, now }: JoinBarProps): ReactElement {
  const words = useWords(gameJoinStrings);
  const leave = useLeaveGame(game.id);
  const consequence = (): string => {
    if (game.myState === 'pending') return words.leaveRequest;
    if (game.myState === 'waitlisted') return words.leaveLine;
    return now < cutOffOf(game) ? words.leaveSeat : words.leaveLate;
  };
  const ask = async (): Promise<void> => {
    const question = {
      title: words.leaveTitle,
      body: consequence(),
      yes: words.leave,
      no: words.stay,
    };
    if (await confirm({ ...question, destructive: true })) leave.run();
  };
  return (
    <Button
      small
      writes
      ink="coral"
      label={words.leave}
      busy={leave.isPending}
      onPress={() => void ask()}
    />
  );
}
