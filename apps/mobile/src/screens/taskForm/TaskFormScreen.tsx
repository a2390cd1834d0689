import { followingDraft, openDraft } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { EmptyState, Screen } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { type ScreenProps, useNav } from '@/navigation';
import { useMe, useReplica } from '@/store';
import { useDraftContext } from './draftHooks';
import { TaskForm } from './TaskForm';

export function TaskFormScreen({ params }: ScreenProps<'TaskForm'>): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const replica = useReplica();
  const context = { ...useDraftContext(), member: useMe() };
  const [opened, setOpened] = useState(() => openDraft(replica.rows, params, context));

  if (!opened) {
    return (
      <Screen title={t('nav.titles.TaskForm')}>
        <EmptyState
          icon="lock-closed"
          tone="neutral"
          title={t('taskForm.gone.title')}
          hint={t('taskForm.gone.hint')}
          action={{ label: t('taskForm.gone.action'), onPress: () => nav.replace('Tasks') }}
        />
      </Screen>
    );
  }
  return (
    <TaskForm
      key={opened.draft.id}
      {...opened}
      // Back from a duplicate is its original, which would look as if nothing had been saved.
      onSaved={({ id }) => (params.copyOf ? nav.replace('Task', { id }) : nav.back())}
      onAnother={(saved) => setOpened({ draft: followingDraft(saved, context.newId()) })}
    />
  );
}
