import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Hands a picture of the view to the system's share sheet. */
export async function shareImage(view: View, title: string): Promise<void> {
  const file = await captureRef(view, { format: 'png', result: 'tmpfile' });
  // iOS gives a bare path.
  await shareAsync(file.startsWith('/') ? `file://${file}` : file, {
    mimeType: 'image/png',
    UTI: 'public.png',
    dialogTitle: title,
  });
}
