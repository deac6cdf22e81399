import type { View } from 'react-native';

/** Downloads a picture of the view. The library that draws it is large, so it loads only now. */
export async function shareImage(view: View, title: string): Promise<void> {
  const { captureRef } = await import('react-native-view-shot');
  const link = document.createElement('a');
  link.href = await captureRef(view, { format: 'png', result: 'data-uri' });
  link.download = `${title}.png`;
  link.click();
}
