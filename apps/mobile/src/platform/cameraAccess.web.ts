import type { CameraAccess } from './cameraAccess';

// In browsers expo-image-picker always answers "granted".
export async function getCameraAccess(): Promise<CameraAccess> {
  // Over plain HTTP the answer is always "denied", though a file input still opens the camera.
  const permission = window.isSecureContext
    ? await navigator.permissions.query({ name: 'camera' }).catch(() => undefined)
    : undefined;
  if (permission?.state === 'denied') return 'denied';
  // Asked for its camera, a computer opens its files, and such a photo must be labelled so.
  return window.matchMedia('(pointer: coarse)').matches ? 'usable' : 'none';
}
