/** The limits on photos, and the form of their URLs. */

export const PHOTO_SIDE = 1600;
export const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;
export const MAX_UPLOAD_PIXELS = 50_000_000;

export interface Upload {
  url: string;
  width: number;
  height: number;
}

export interface Size {
  width: number;
  height: number;
}

export const uploadUrlOf = (id: string): string => `/uploads/${id}.jpg`;

/** The same photo at 480 px on its shorter side, for grids and avatars. Other URLs pass through. */
export function thumbnailOf(url: string): string {
  return url.replace(/^(\/uploads\/[^.]+)\.jpg$/, '$1.thumb.jpg');
}

/** The largest size of that shape that fits in `frame`. */
export function fitInside({ width, height }: Size, frame: Size): Size {
  const scale = Math.min(frame.width / width, frame.height / height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
