import { useActiveMembers } from '@/components/people/members';
import { Avatar, type Option } from '@/components/ui';
import { useAll } from '@/store';

export const usePeopleOptions = (): Option<string>[] =>
  useActiveMembers().map(({ id, displayName }) => ({
    value: id,
    label: displayName,
    leading: <Avatar name={displayName} size="small" />,
  }));

export const useGroupOptions = (): Option<string>[] =>
  useAll('group')
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((a, b) => a.label.localeCompare(b.label));
