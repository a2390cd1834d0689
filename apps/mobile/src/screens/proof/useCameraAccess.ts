import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { type CameraAccess, getCameraAccess } from '@/platform/cameraAccess';

/** Undefined until known. It is read again on return from Settings, and by the function given. */
export function useCameraAccess(): [CameraAccess | undefined, () => void] {
  const [access, setAccess] = useState<CameraAccess>();
  const read = useCallback(() => void getCameraAccess().then(setAccess), []);
  useEffect(() => {
    read();
    const subscription = AppState.addEventListener('change', read);
    return () => subscription.remove();
  }, [read]);
  return [access, read];
}
