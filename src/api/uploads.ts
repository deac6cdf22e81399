import type { Upload } from '@core/media/photos';
import { refusalPhrase } from '@core/refusal';
import { MINUTE } from '@core/time';
import { photoPart } from '@/device/photoPart';
import { compressPhoto } from '@/device/photos';
import type { LocalPhoto } from '@/device/photos';
import { currentLanguage } from '@/i18n/language';
import { request } from './client';
import { ApiFailure } from './failure';

function unreadable(): never {
  const code = 'unsupported_image';
  throw new ApiFailure(415, { code, message: refusalPhrase(code)[currentLanguage()] });
}

/** Compresses the photo and sends it. `onProgress` gets 0 to 1. */
export async function uploadPhoto(
  photo: LocalPhoto,
  onProgress: (fraction: number) => void,
  signal: AbortSignal,
): Promise<Upload> {
  const data = new FormData();
  data.append('file', await compressPhoto(photo).then(photoPart).catch(unreadable));
  return request({
    method: 'POST',
    url: '/uploads',
    data,
    // On phones axios would label it as a URL-encoded form. The platform adds the boundary.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: 2 * MINUTE,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(Math.min(progress, 1)),
  });
}
