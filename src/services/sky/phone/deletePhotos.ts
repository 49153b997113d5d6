import { Directory, Paths } from 'expo-file-system';

/** expo-camera writes here on both platforms, and makes the folder afresh for each photo. */
export function deletePhotos(): void {
  const folder = new Directory(Paths.cache, 'Camera');
  if (folder.exists) folder.delete();
}
