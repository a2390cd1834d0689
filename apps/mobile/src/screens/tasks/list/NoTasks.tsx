import type { ReactNode } from 'react';
import { EmptyState, type IconName, ListCard, ListRow } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useMay } from '@/store';
import { useNewTaskLink } from './useNewTaskLink';
import type { FilterProps } from './useTaskFilter';

const icons = { mine: 'checkmark-done', group: 'albums', all: 'checkbox' } satisfies Record<
  string,
  IconName
>;

const unfiltered = {
  status: undefined,
  assigneeId: undefined,
  groupId: undefined,
  overdue: undefined,
};

export function NoTasks({ filter, onChange }: FilterProps): ReactNode {
  const { scope, ...criteria } = filter;
  const { t } = useTranslation();
  const nav = useNav();
  const newTaskLink = useNewTaskLink(filter);
  const mayAdd = useMay('task.manage') || scope === 'mine';
  const mayUseTemplates = useMay('template.manage');

  if (Object.values(criteria).some(Boolean)) {
    return (
      <EmptyState
        icon="funnel"
        tone="neutral"
        title={t('common.noMatch.title')}
        hint={t('tasks.list.noMatch')}
        action={{
          label: t('common.noMatch.clear'),
          onPress: () => onChange({ scope, ...unfiltered }),
        }}
      />
    );
  }
  return (
    <>
      <EmptyState
        icon={icons[scope]}
        title={t(`tasks.list.empty.${scope}.title`)}
        hint={t(`tasks.list.empty.${scope}.hint`)}
        action={
          mayAdd ? { label: t('tasks.list.empty.add'), icon: 'add', ...newTaskLink } : undefined
        }
      />
      {mayUseTemplates && (
        <ListCard>
          <ListRow
            {...nav.link('Templates')}
            icon="copy"
            title={t('taskForm.useTemplate')}
            subtitle={t('tasks.list.empty.templatesHint')}
          />
        </ListCard>
      )}
    </>
  );
}
