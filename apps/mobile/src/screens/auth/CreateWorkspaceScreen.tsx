import { createWorkspaceBody, limits } from '@crewlark/core';
import type { ReactNode } from 'react';
import { FormTextField } from '@/components/ui';
import { deviceCalendar, useFormat, useSchemaForm, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useClient, useMembership } from '@/store';
import { AuthLayout } from './layout/AuthLayout';
import { NewMemberForm } from './NewMemberForm';

export function CreateWorkspaceScreen(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const client = useClient();
  const form = useSchemaForm(createWorkspaceBody, {
    ...deviceCalendar(),
    name: '',
    displayName: useMembership()?.displayName ?? '',
    language: useFormat().language,
  });
  return (
    <AuthLayout title={t('auth.create.title')} hint={t('auth.create.hint')} onBack={nav.back}>
      <NewMemberForm
        form={form}
        submitLabel={t('auth.create.submit')}
        onSubmit={(body) => client.createWorkspace(body)}
      >
        <FormTextField
          control={form.control}
          name="name"
          label={t('auth.create.name')}
          placeholder={t('auth.create.namePlaceholder')}
          limit={limits.workspaceName}
          autoFocus
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('displayName')}
        />
      </NewMemberForm>
    </AuthLayout>
  );
}
