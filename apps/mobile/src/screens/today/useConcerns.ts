import { type Concern, concernsIn } from '@crewlark/core';
import { useMemo } from 'react';
import { useNow } from '@/i18n';
import { useAll } from '@/store';

export function useConcerns(): Concern[] {
  const tasks = useAll('task');
  const requests = useAll('clientRequest');
  const now = useNow();
  return useMemo(() => concernsIn({ tasks, requests }, now), [tasks, requests, now]);
}
