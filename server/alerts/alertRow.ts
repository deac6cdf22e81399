import { coarseCell } from '@core/alerts/cell';
import { PICK_AN_AREA } from '@core/alerts/schemas';
import type { AlertInput } from '@core/alerts/schemas';
import type { Alert } from '@core/alerts/types';
import { reachOf } from '@core/courts/distance';
import { districtByCode } from '@core/courts/districts';
import type { Point } from '@core/courts/types';
import type { RadiusKm } from '@core/games/types';
import { Refusal } from '@core/refusal';

function centreOf({ districtCode, lat, lng }: AlertInput): Point | undefined {
  if (districtCode) return districtByCode(districtCode);
  return lat === undefined || lng === undefined ? undefined : coarseCell({ lat, lng });
}

/** What is stored of an alert. A point that was sent is never kept, only its coarse cell. */
export function alertRow(input: AlertInput): Omit<Alert, 'id'> & { reach: string } {
  const centre = centreOf(input);
  if (!centre) throw Refusal.ofFields({ districtCode: PICK_AN_AREA });
  const { lat, lng } = centre;
  const { radiusKm, fromHour, toHour, timeZone } = input;
  // Distances are rounded to the metre, so a court just outside can count as inside.
  const reach = reachOf(centre, radiusKm * 1000 + 1);
  return {
    districtCode: input.districtCode || null,
    lat,
    lng,
    radiusKm: radiusKm as RadiusKm,
    reach: `((${lng - reach.lng},${lat - reach.lat}),(${lng + reach.lng},${lat + reach.lat}))`,
    days: [...new Set(input.days)].sort((one, other) => one - other),
    fromHour,
    toHour,
    timeZone,
  };
}
