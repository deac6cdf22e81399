/** Picking photos from the device, and making them small enough to send. */
import { SaveFormat, ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking, Platform } from 'react-native';
import { PHOTO_SIDE, fitInside } from '@core/media/photos';
import type { Size } from '@core/media/photos';

export interface LocalPhoto extends Size {
  uri: string;
}

/** Resolves with no photos if the user backs out. */
export async function pickPhotos(most: number): Promise<LocalPhoto[] | 'denied'> {
  // Android's system picker and a browser's file dialog need no permission, so none can be denied.
  if (Platform.OS === 'ios' && !(await requestMediaLibraryPermissionsAsync()).granted)
    return 'denied';
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
    orderedSelection: true,
  });
  return assets?.map(({ uri, width, height }) => ({ uri, width, height })) ?? [];
}

export function openPhotoSettings(): Promise<void> {
  return Linking.openSettings();
}

async function toJpeg(photo: LocalPhoto): Promise<string> {
  const context = ImageManipulator.manipulate(photo.uri);
  try {
    if (Math.max(photo.width, photo.height) > PHOTO_SIDE) {
      // Given one side only, the library keeps the shape.
      context.resize({ width: fitInside(photo, { width: PHOTO_SIDE, height: PHOTO_SIDE }).width });
    }
    const image = await context.renderAsync();
    const saving = image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
    return (await saving.finally(() => image.release())).uri;
  } finally {
    context.release();
  }
}

let lastInLine: Promise<unknown> = Promise.resolve();

/** The URI of a JPEG of at most 1,600 px. One at a time: a decoded photo can take 200 MB. */
export function compressPhoto(photo: LocalPhoto): Promise<string> {
  const compressed = lastInLine.then(() => toJpeg(photo));
  lastInLine = Promise.allSettled([compressed]);
  return compressed;
}
