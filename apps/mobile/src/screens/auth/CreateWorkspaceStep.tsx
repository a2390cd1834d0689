import { createWorkspaceBody, limits } from '@crewlark/core';
import type { ReactNode } from 'react';
import { FormTextField } from '@/components/ui';
import { deviceCalendar, useFormat, useSchemaForm, useTranslation } from '@/i18n';
import { useClient, useMembership } from '@/store';
import { AuthLayout } from './AuthLayout';
import { NewMemberForm } from './NewMemberForm';

export function CreateWorkspaceStep({ onBack }: { onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const form = useSchemaForm(createWorkspaceBody, {
    ...deviceCalendar(),
    name: '',
    displayName: useMembership()?.displayName ?? '',
    language: useFormat().language,
  });
  return (
    <AuthLayout title={t('auth.create.title')} hint={t('auth.create.hint')} onBack={onBack}>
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
