import { restoreCache } from '@/api/cache';
import { currentMe, restoreSession } from '@/api/session';
import { watchConnection } from '@/device/connection';
import { useLanguageChoice } from '@/i18n/language';

/** What must be read from the device before the first screen can be drawn right. */
export async function startUp(): Promise<void> {
  watchConnection();
  await Promise.all([restoreSession(), useLanguageChoice.persist.rehydrate()]);
  await restoreCache(() => currentMe()?.id);
}
