import type { PhotoSource } from '@crewlark/core';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

const urisOf = ({ assets }: ImagePickerResult): string[] => assets?.map(({ uri }) => uri) ?? [];

/** Nothing, where the user backs out or refuses the camera. The library needs no permission. */
export async function pickPhotos(source: PhotoSource, most: number): Promise<string[]> {
  if (source === 'camera') {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? urisOf(await launchCameraAsync()) : [];
  }
  const options = { allowsMultipleSelection: most > 1, selectionLimit: most };
  return urisOf(await launchImageLibraryAsync(options)).slice(0, most);
}

/** What was picked while Android had closed the app to free memory. */
export async function recoverPicked(): Promise<string[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? urisOf(result) : [];
}
