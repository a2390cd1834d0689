import { getCameraPermissionsAsync, PermissionStatus } from 'expo-image-picker';

/** `usable` includes a permission that the system can still prompt for. */
export type CameraAccess = 'usable' | 'denied' | 'none';

export async function getCameraAccess(): Promise<CameraAccess> {
  // Android also reports DENIED after an "Only this time" grant expires.
  const { status, canAskAgain } = await getCameraPermissionsAsync();
  return status === PermissionStatus.DENIED && !canAskAgain ? 'denied' : 'usable';
}
