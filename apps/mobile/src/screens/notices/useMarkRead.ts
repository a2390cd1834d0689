import { editRow, limits, type Notice } from '@crewlark/core';
import { useCallback } from 'react';
import { useCommit } from '@/components/changes/useCommit';

export function useMarkRead(): (notices: readonly Notice[]) => void {
  const commit = useCommit();
  return useCallback(
    (notices) => {
      const steps = notices
        .filter(({ read }) => !read)
        .map(({ id }) => editRow('notice', id, { read: true }));
      // A change with more than `limits.editsPerPush` edits is refused.
      for (let offset = 0; offset < steps.length; offset += limits.editsPerPush) {
        commit(steps.slice(offset, offset + limits.editsPerPush));
      }
    },
    [commit],
  );
}
