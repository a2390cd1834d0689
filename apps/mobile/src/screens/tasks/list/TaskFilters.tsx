import { groupsInScope, NOBODY, taskScopesOf, taskStatuses } from '@crewlark/core';
import type { ReactNode } from 'react';
import { MemberAvatar } from '@/components/people/MemberAvatar';
import { useMemberNames } from '@/components/people/members';
import { Chip, ChipRow, FilterChip, type Option, Segmented, Stack } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useAll, useMay, useMe, useMembers } from '@/store';
import type { FilterProps } from './useTaskFilter';

const byLabel = (a: Option<string>, b: Option<string>): number => a.label.localeCompare(b.label);

export function TaskFilters({ filter, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const names = useMemberNames();
  const everyGroup = useAll('group');
  const groups = useMay('workspace.seeAll') ? everyGroup : groupsInScope(everyGroup, me);

  const personOf = (id: string | null): Option<string> => ({
    value: id ?? NOBODY,
    label: names.full(id),
    leading: <MemberAvatar memberId={id} />,
  });
  const people = useMembers()
    .filter(({ id, active }) => active || id === filter.assigneeId)
    .map(({ id }) => personOf(id));

  return (
    <Stack gap={4}>
      <Segmented
        label={t('tasks.list.whose')}
        options={taskScopesOf(me).map((value) => ({
          value,
          label: t(`tasks.list.scopes.${value}`),
        }))}
        value={filter.scope}
        onChange={(scope) => onChange({ scope })}
      />
      {/* The last chip may be out of sight, but never while it filters. */}
      <ChipRow scroll={!filter.groupId} label={t('tasks.list.filters')}>
        <FilterChip
          label={t('tasks.fields.status')}
          anyLabel={t('tasks.list.anyStatus')}
          options={taskStatuses.map((value) => ({ value, label: t(`tasks.status.${value}`) }))}
          value={filter.status}
          onChange={(status) => onChange({ ...filter, status })}
        />
        {filter.scope !== 'mine' && (
          <FilterChip
            label={t('tasks.fields.assigneeId')}
            anyLabel={t('tasks.list.anyone')}
            options={[personOf(null), ...people.sort(byLabel)]}
            value={filter.assigneeId}
            onChange={(assigneeId) => onChange({ ...filter, assigneeId })}
          />
        )}
        <Chip
          label={t('tasks.list.sections.overdue')}
          selected={!!filter.overdue}
          onPress={() => onChange({ ...filter, overdue: !filter.overdue || undefined })}
        />
        {(groups.length > 1 || !!filter.groupId) && (
          <FilterChip
            label={t('tasks.fields.groupId')}
            anyLabel={t('tasks.list.anyGroup')}
            options={groups.map(({ id, name }) => ({ value: id, label: name })).sort(byLabel)}
            value={filter.groupId}
            onChange={(groupId) => onChange({ ...filter, groupId })}
          />
        )}
      </ChipRow>
    </Stack>
  );
}
