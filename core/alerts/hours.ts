import { TZDate } from '@date-fns/tz';
import type { Alert } from './types';

/** Whether a game that starts then falls on an alert's days and hours. */
export function coversStart(
  alert: Pick<Alert, 'days' | 'fromHour' | 'toHour' | 'timeZone'>,
  startAt: Date,
): boolean {
  const local = new TZDate(startAt.getTime(), alert.timeZone);
  const hour = local.getHours();
  return alert.days.includes(local.getDay()) && hour >= alert.fromHour && hour < alert.toHour;
}
