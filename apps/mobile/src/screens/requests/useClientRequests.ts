import { byUrgency, type ClientRequest, requestsOfClient } from '@crewlark/core';
import { useMemo } from 'react';
import { type Reach, useRequestsWithHistory } from '@/store/remote/records';

/** All of one client's requests: at once those on the device, and then the older. */
export function useClientRequests(name: string): { requests: ClientRequest[]; reach: Reach } {
  const { requests: known, ...reach } = useRequestsWithHistory(name);
  const requests = useMemo(() => requestsOfClient(known, name).sort(byUrgency), [known, name]);
  return { requests, reach };
}
