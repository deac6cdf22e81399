import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import ngeohash from 'ngeohash';
import type { Court } from '@core/courts/types';
import { foldText } from '@core/text';
import type { Tables } from '../platform/database/types';

export function newCourtRow(
  court: Omit<Court, 'id'>,
  createdAt: Date,
  createdById: string | null = null,
): Insertable<Tables['courts']> {
  return {
    ...court,
    id: randomUUID(),
    nameKey: foldText(court.name),
    geohash: ngeohash.encode(court.lat, court.lng),
    createdById,
    createdAt,
  };
}
