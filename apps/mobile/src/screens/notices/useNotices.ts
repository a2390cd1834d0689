import { compareText, type Notice } from '@crewlark/core';
import { useMemo } from 'react';
import { useList, useMe } from '@/store';

/** The user's notices of the kinds that they have on, the latest first. */
export function useNotices(): Notice[] {
  const { id, mutedNotices } = useMe();
  const notices = useList('memberNotices', id);
  return useMemo(
    () =>
      notices
        .filter(({ kind }) => !mutedNotices.includes(kind))
        .sort((a, b) => compareText(b.createdAt, a.createdAt) || compareText(a.id, b.id)),
    [notices, mutedNotices],
  );
}
