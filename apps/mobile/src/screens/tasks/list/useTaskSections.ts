import {
  closedSections,
  filterTasks,
  isOpen,
  type Task,
  type TaskFilter,
  workSections,
} from '@crewlark/core';
import { useMemo } from 'react';
import type { Section, Tone } from '@/components/ui';
import { useFormat, useNow, useTranslation } from '@/i18n';
import { useAll, useMe } from '@/store';

const tones = {
  overdue: 'red',
  undated: 'neutral',
  review: 'amber',
  doneToday: 'green',
} satisfies Record<string, Tone>;

export function useTaskSections(filter: TaskFilter): Section<Task>[] {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const member = useMe();
  const groups = useAll('group');
  const all = useAll('task');

  return useMemo(() => {
    const { status } = filter;
    const found = filterTasks(all, filter, { member, groups, now });
    const sections =
      status && !isOpen({ status })
        ? closedSections(found, format.timezone)
        : workSections(found, now, format.timezone);

    return sections.map(({ tasks: items, ...section }) => {
      if ('day' in section) return { key: section.day, title: format.day(section.day), items };
      const key = section.heading;
      return { key, title: t(`tasks.list.sections.${key}`), tone: tones[key], items };
    });
  }, [all, filter, format, groups, member, now, t]);
}
