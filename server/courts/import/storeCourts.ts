import { distanceM } from '@core/courts/distance';
import { SAME_COURT_M } from '@core/courts/schemas';
import type { CourtInput } from '@core/courts/schemas';
import { searchKey } from '@core/courts/search';
import type { Point } from '@core/courts/types';
import { lockName } from '../../platform/database/transactions';
import type { Operation } from '../../platform/operation';
import { newCourtRow } from '../newCourt';

const ROWS_PER_INSERT = 1000;
const ROWS_PER_PROGRESS = 20_000;
/** A strip of latitude wider than SAME_COURT_M, so that a common name is compared with few places. */
const STRIPS_PER_DEGREE = 500;

/** Remembers a court, and tells whether it is new: no court nearby has its name, with or without 농구장. */
function courtRegister(): (court: Point & { name: string }) => boolean {
  const places = new Map<string, Point[]>();
  return (court) => {
    const name = searchKey(court.name).replace(/농구장$/, '');
    const strip = Math.floor(court.lat * STRIPS_PER_DEGREE);
    const inStrip = (step: number): Point[] => places.get(`${strip + step} ${name}`) ?? [];
    if ([-1, 0, 1].flatMap(inStrip).some((place) => distanceM(place, court) <= SAME_COURT_M))
      return false;
    places.set(`${strip} ${name}`, [...inStrip(0), court]);
    return true;
  };
}

export const storeCourts: Operation<CourtInput[], { added: number; known: number }> = (
  site,
  courts,
  progress,
) =>
  site.transact(async (tx) => {
    await lockName(tx, 'court import');
    const isNew = courtRegister();
    for (const known of await tx.selectFrom('courts').select(['name', 'lat', 'lng']).execute())
      isNew(known);
    const fresh = courts.filter(isNew);

    for (let stored = 0; stored < fresh.length; stored += ROWS_PER_INSERT) {
      if (stored > 0 && stored % ROWS_PER_PROGRESS === 0)
        progress(`Stored ${stored} of ${fresh.length}…`);
      const rows = fresh
        .slice(stored, stored + ROWS_PER_INSERT)
        .map((court) => newCourtRow(court, site.now()));
      await tx.insertInto('courts').values(rows).execute();
    }
    return { added: fresh.length, known: courts.length - fresh.length };
  });
