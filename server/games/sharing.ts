/** A game outside the app: as a calendar entry, and as a messenger's link preview. */
import ical, { ICalEventStatus } from 'ical-generator';
import { levelNames } from '@core/card/names';
import { cutOffOf, statusAt } from '@core/games/timing';
import type { Language, Phrase } from '@core/language';
import type { LinkPreview } from '../platform/area';
import type { Site } from '../platform/site';
import { IS_PUBLIC, openableBy } from './gameSql';
import type { StoredGame } from './tables';

interface SharedGame extends StoredGame {
  courtName: string;
  addressText: string;
  lat: number;
  lng: number;
  isPublic: boolean;
}

export function findSharedGame(
  site: Site,
  viewerId: string | null,
  gameId: string,
): Promise<SharedGame | undefined> {
  return site.db
    .selectFrom('games')
    .innerJoin('courts', 'courts.id', 'games.courtId')
    .selectAll('games')
    .select(['courts.name as courtName', 'addressText', 'lat', 'lng', IS_PUBLIC.as('isPublic')])
    .where('games.id', '=', gameId)
    .where(openableBy(viewerId))
    .executeTakeFirst();
}

export function calendarOf(site: Site, game: SharedGame): string {
  const url = `${site.publicUrl}/game/${game.id}`;
  const isCancelled = game.status === 'cancelled';
  const calendar = ical({ prodId: { company: 'Courtmate', product: 'Games' } });
  calendar.createEvent({
    id: game.id,
    sequence: game.revision + Number(isCancelled),
    stamp: site.now(),
    start: game.startAt,
    end: game.endAt,
    summary: game.title,
    description: game.isPublic && game.note ? `${game.note}\n\n${url}` : url,
    location: {
      title: [game.courtName, game.addressText].filter(Boolean).join(', '),
      geo: { lat: game.lat, lon: game.lng },
    },
    status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    url,
  });
  return `${calendar.toString()}\r\n`;
}

function seatsPhrase(game: SharedGame, now: number): Phrase {
  const status = statusAt(game, now);
  if (status === 'cancelled') return { en: 'Cancelled', ko: '취소됨' };
  if (status === 'finished') return { en: 'Finished', ko: '종료됨' };
  if (now >= cutOffOf(game)) return { en: 'Joining closed', ko: '신청 마감' };
  if (status === 'full') return { en: 'Full', ko: '인원 마감' };
  const left = game.capacity - game.joinedCount;
  return { en: `${left} ${left === 1 ? 'seat' : 'seats'} left`, ko: `${left}자리 남음` };
}

/** A messenger has no zone of its own, so the time is the host's. */
export async function previewGame(
  site: Site,
  gameId: string,
  language: Language,
): Promise<LinkPreview | null> {
  const game = await findSharedGame(site, null, gameId);
  if (!game) return null;
  const when = game.startAt.toLocaleString(language, {
    timeZone: game.timeZone,
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  const seats = seatsPhrase(game, site.now().getTime())[language];
  return {
    title: game.title,
    description: [when, game.courtName, levelNames[game.level][language], seats].join(' · '),
  };
}
