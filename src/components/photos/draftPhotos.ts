/** What a form holds for its photos. It is plain data, so a stored draft can keep it. */
import type { LocalPhoto } from '@/device/photos';

export interface DraftPhoto {
  key: string;
  /** Set once the photo is on the server. */
  url?: string;
  /** Set until then. */
  local?: LocalPhoto;
}

/** For editing something that already has photos. */
export function draftPhotosOf(urls: readonly string[]): DraftPhoto[] {
  return urls.map((url, index) => ({ key: `${index}${url}`, url }));
}

/** What is sent. A photo that is not uploaded yet is empty, which `photoList` explains at the field. */
export function urlsOf(photos: readonly DraftPhoto[]): string[] {
  return photos.map(({ url }) => url ?? '');
}
