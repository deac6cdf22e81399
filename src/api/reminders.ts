/** Keeps the device's reminders equal to the player's games, so one moves or goes with its game. */
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isOnRoster } from '@core/games/rules';
import { REMINDER_BEFORE, isLive, startOf } from '@core/games/timing';
import type { GameRow } from '@core/games/types';
import type { Language } from '@core/language';
import { MAX_PAGE_SIZE } from '@core/paging';
import type { Page } from '@core/paging';
import {
  askNotificationPermission,
  notificationPermission,
  replaceReminders,
} from '@/device/notifications';
import type { Reminder } from '@/device/notificationsTypes';
import { formatsFor } from '@/i18n/formats';
import { gameRowStrings } from '@/i18n/gameRow';
import { useLanguage } from '@/i18n/language';
import { wordsOf } from '@/i18n/strings';
import { queryClient } from './cache';
import { api } from './client';
import { gamePage } from './games';
import { useNotificationSettings } from './notifications';
import { useMe } from './session';

const queryKey = ['games', 'reminders'];

type RemindedGame = Pick<GameRow, 'id' | 'title' | 'startAt'> & { courtName: string };

/** Only what a reminder says, so that a seat filling up reschedules nothing. */
async function loadSchedule(
  signal: AbortSignal,
): Promise<{ permission: string; games: RemindedGame[] }> {
  const { items } = await api.get<Page<GameRow>>('/me/games', { limit: MAX_PAGE_SIZE }, signal);
  return {
    // A change of permission must reschedule too.
    permission: await notificationPermission(),
    games: items
      .filter(({ myState, status }) => isOnRoster(myState) && isLive(status))
      .map(({ id, title, startAt, court }) => ({ id, title, startAt, courtName: court.name })),
  };
}

function reminderOf(game: RemindedGame, language: Language): Reminder {
  const formats = formatsFor(language);
  const startsIn = wordsOf(gameRowStrings, language).startsIn(formats.span(REMINDER_BEFORE));
  return {
    id: game.id,
    at: startOf(game) - REMINDER_BEFORE,
    title: game.title,
    body: [startsIn, formats.clock(game.startAt), game.courtName].join(' · '),
    path: gamePage(game.id),
  };
}

/** Mounted once, at the root. Until the server answers, the reminders from last time stand. */
export function useGameReminders(): void {
  const language = useLanguage();
  const wanted = useNotificationSettings().reminders;
  const { data: schedule } = useQuery({
    queryKey,
    queryFn: ({ signal }) => loadSchedule(signal),
    enabled: Boolean(useMe()?.card),
  });
  useEffect(() => {
    if (!schedule) return;
    void replaceReminders(wanted ? schedule.games.map((game) => reminderOf(game, language)) : []);
  }, [schedule, wanted, language]);
}

/** After a join or a new game, when the reason for the system's question is plain. */
export async function offerReminders(): Promise<void> {
  if ((await notificationPermission()) !== 'undetermined') return;
  await askNotificationPermission();
  await queryClient.invalidateQueries({ queryKey });
}
