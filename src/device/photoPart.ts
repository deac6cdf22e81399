/** React Native's FormData streams a file from its URI. */
export function photoPart(uri: string): Promise<Blob> {
  return Promise.resolve({ uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
}
