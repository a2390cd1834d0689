import { useEffect } from 'react';
import { useClient } from '@/store';

/** Reloads the user's memberships on mount, and whenever the app returns to the foreground. */
export function useAccountRefresh(): void {
  const client = useClient();
  useEffect(() => {
    void client.refresh();
    return client.device.listen((event) => {
      if (event === 'foreground') void client.refresh();
    });
  }, [client]);
}
