import type { Group } from '@crewlark/core';
import { useMemo } from 'react';
import { Avatar, type Option } from '@/components/ui';
import { useAll } from '@/store';
import { useActiveMembers } from './members';

export const useMemberOptions = (): Option<string>[] =>
  useActiveMembers().map(({ id, displayName }) => ({
    value: id,
    label: displayName,
    leading: <Avatar name={displayName} size="small" />,
  }));

/** Returns the workspace's groups, sorted by name. */
export function useSortedGroups(): Group[] {
  const groups = useAll('group');
  return useMemo(() => groups.toSorted((a, b) => a.name.localeCompare(b.name)), [groups]);
}

export const useGroupOptions = (): Option<string>[] =>
  useSortedGroups().map(({ id, name }) => ({ value: id, label: name }));
