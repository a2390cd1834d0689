import { type Concern, concernsIn } from '@crewlark/core';
import { useDeferredValue, useMemo } from 'react';
import { useNow } from '@/i18n';
import { useAll } from '@/store';

export function useConcerns(): Concern[] {
  // Deferred, so that an edit is painted before all tasks are processed again.
  const tasks = useDeferredValue(useAll('task'));
  const requests = useAll('clientRequest');
  const now = useNow();
  return useMemo(() => concernsIn({ tasks, requests }, now), [tasks, requests, now]);
}
