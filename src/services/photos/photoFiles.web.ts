import {SaveFormat, type ImageRef} from 'expo-image-manipulator';

// A browser has no document directory, so the JPEG is held in the profile record itself.

export async function storePhoto(image: ImageRef): Promise<string> {
  const {uri, base64} = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.85,
    base64: true,
  });
  URL.revokeObjectURL(uri);
  return `data:image/jpeg;base64,${base64}`;
}

export function photoAddress(dataUri: string): string {
  return dataUri;
}

export function deletePhotosExcept(): void {
  // There are no files to delete.
}
