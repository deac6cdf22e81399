export async function photoPart(uri: string): Promise<Blob> {
  const blob = await (await fetch(uri)).blob();
  URL.revokeObjectURL(uri);
  return new File([blob], 'photo.jpg', { type: 'image/jpeg' });
}
