import { useNavigationState } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
import { tabNames } from '../places';

/**
 * The number of tabs to mount ahead of their first visit. It grows by one per background render,
 * and only while the tabs are the stack's only route.
 */
export function useMountedTabCount(): number {
  const isOnlyRoute = useNavigationState(({ routes }) => routes.length === 1);
  const [tabCount, setTabCount] = useState(0);
  useEffect(() => {
    if (isOnlyRoute && tabCount < tabNames.length) startTransition(() => setTabCount(tabCount + 1));
  }, [isOnlyRoute, tabCount]);
  return tabCount;
}
