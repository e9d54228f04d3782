import {Directory, File, Paths} from 'expo-file-system';
import {SaveFormat, type ImageRef} from 'expo-image-manipulator';

const FOLDER = 'profile';
/** Where the picker and the resizer leave their copies; the picker's still has its GPS tags. */
const SCRATCH_FOLDERS = ['ImagePicker', 'ImageManipulator'];

/** The path is relative, since iOS moves the document directory at each update. */
export async function storePhoto(image: ImageRef): Promise<string> {
  const {uri} = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.85,
  });
  new Directory(Paths.document, FOLDER).create({idempotent: true});
  const resized = new File(uri);
  // The resizer's name is new each time, which matters: expo-image caches by address.
  const path = `${FOLDER}/${resized.name}`;
  await resized.move(new File(Paths.document, path));
  return path;
}

export function photoAddress(path: string): string {
  return new File(Paths.document, path).uri;
}

export function deletePhotosExcept(path: string | null): void {
  const folder = new Directory(Paths.document, FOLDER);
  const unwanted = [
    ...(folder.exists ? folder.list() : []).filter(
      file => `${FOLDER}/${file.name}` !== path,
    ),
    ...SCRATCH_FOLDERS.map(name => new Directory(Paths.cache, name)),
  ];
  for (const item of unwanted) {
    if (item.exists) item.delete();
  }
}
