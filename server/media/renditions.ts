/** Turns what was sent into what is stored: an upright, bounded JPEG with no metadata, and its thumbnail. */
import sharp from 'sharp';
import type { Sharp } from 'sharp';
import { MAX_UPLOAD_PIXELS, PHOTO_SIDE } from '@core/media/photos';
import type { Size } from '@core/media/photos';
import { Refusal } from '@core/refusal';

const THUMBNAIL_SIDE = 480;

// Each image is read once, so libvips's cache would only hold memory.
sharp.cache(false);

export interface Renditions extends Size {
  photo: Buffer;
  thumbnail: Buffer;
}

/** JPEG, PNG, GIF, WebP and AVIF. Nothing else reaches a decoder: sharp would also draw SVG. */
const READABLE = /^(\xFF\xD8\xFF|\x89PNG|GIF8|RIFF.{4}WEBP|.{4}ftyp.{0,24}avif)/s;
const HEIC = /^.{4}ftyp(hei|hev|mif1|msf1)/s;

const HEIC_REFUSED = {
  en: 'HEIC photos cannot be read. Convert it to JPEG, PNG or WebP first.',
  ko: 'HEIC 사진은 읽을 수 없어요. JPEG, PNG, WebP로 바꿔서 올려 주세요.',
};
const MEGAPIXELS = MAX_UPLOAD_PIXELS / 1e6;
const TOO_MANY_PIXELS = {
  en: `A photo can have up to ${MEGAPIXELS} megapixels. Make it smaller and try again.`,
  ko: `${MEGAPIXELS}메가픽셀 이하의 사진만 올릴 수 있어요. 크기를 줄여서 다시 올려 주세요.`,
};

function unreadable(): never {
  throw new Refusal('unsupported_image');
}

export async function render(image: Sharp): Promise<Renditions> {
  const { data: photo, info } = await image
    .autoOrient()
    .resize(PHOTO_SIDE, PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true });
  const thumbnail = await sharp(photo)
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'outside', withoutEnlargement: true })
    .jpeg({ quality: 76 })
    .toBuffer();
  return { photo, thumbnail, width: info.width, height: info.height };
}

export async function renderUpload(bytes: Buffer): Promise<Renditions> {
  const start = bytes.toString('latin1', 0, 40);
  if (!READABLE.test(start))
    throw new Refusal('unsupported_image', HEIC.test(start) ? HEIC_REFUSED : undefined);

  // Some phones write JPEGs that decode with a warning, which sharp refuses by default.
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(unreadable);
  if (width * height > MAX_UPLOAD_PIXELS) throw new Refusal('too_large', TOO_MANY_PIXELS);
  return render(image).catch(unreadable);
}
