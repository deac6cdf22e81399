import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import ngeohash from 'ngeohash';
import type { Court } from '@core/courts/types';
import { searchKey } from '@core/courts/search';
import type { Tables } from '../platform/database/types';

export function newCourtRow(
  court: Omit<Court, 'id'>,
  createdAt: Date,
  createdById: string | null = null,
): Insertable<Tables['courts']> {
  return {
    ...court,
    id: randomUUID(),
    nameKey: `${searchKey(court.name)} ${searchKey(court.addressText)}`,
    geohash: ngeohash.encode(court.lat, court.lng),
    createdById,
    createdAt,
  };
}

export const COURT_COLUMNS = ['id', 'name', 'lat', 'lng', 'addressText', 'indoor'] as const;
