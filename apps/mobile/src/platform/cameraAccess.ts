import { getCameraPermissionsAsync, PermissionStatus } from 'expo-image-picker';

/** `usable` includes a camera that has yet to be asked for. */
export type CameraAccess = 'usable' | 'denied' | 'none';

export async function cameraAccess(): Promise<CameraAccess> {
  const { status } = await getCameraPermissionsAsync();
  return status === PermissionStatus.DENIED ? 'denied' : 'usable';
}
