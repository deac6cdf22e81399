import { showToast } from '@/api/toasts';
import { openPhotoSettings, pickPhotos } from '@/device/photos';
import type { LocalPhoto } from '@/device/photos';
import { photoStrings } from '@/i18n/photos';
import { wordsOf } from '@/i18n/strings';
import { confirm } from '../confirm';

/** Opens the picker, and tells the user whatever stands in the way. A browser may return more than `most`. */
export async function choosePhotos(most: number): Promise<LocalPhoto[]> {
  const words = wordsOf(photoStrings);
  const picked = await pickPhotos(most).catch(() => {
    showToast(words.pickFailed, 'bad');
    return [];
  });
  if (picked !== 'denied') return picked;
  if (await confirm({ title: words.deniedTitle, body: words.deniedBody, yes: words.openSettings }))
    await openPhotoSettings();
  return [];
}
