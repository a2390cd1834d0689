import { joinWorkspaceBody } from '@crewlark/core';
import type { ReactNode } from 'react';
import { FormTextField } from '@/components/ui';
import { useFormat, useSchemaForm, useTranslation } from '@/i18n';
import { type Routes, useNav } from '@/navigation';
import { useClient, useMembership } from '@/store';
import { AccountFooter } from './AccountFooter';
import { AuthLayout } from './AuthLayout';
import { NewMemberForm } from './NewMemberForm';

export function JoinScreen({ params }: { params: Routes['Join'] }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const client = useClient();
  const membership = useMembership();
  const form = useSchemaForm(joinWorkspaceBody, {
    code: params.code ?? '',
    displayName: membership?.displayName ?? '',
    language: useFormat().language,
  });
  return (
    <AuthLayout
      title={t('auth.join.title')}
      hint={t('auth.join.hint')}
      onBack={nav.back}
      footer={!membership && <AccountFooter />}
    >
      <NewMemberForm
        form={form}
        submitLabel={t('auth.join.submit')}
        onSubmit={(body) => client.joinWorkspace(body)}
      >
        <FormTextField
          control={form.control}
          name="code"
          label={t('auth.join.code')}
          variant="code"
          autoFocus={!params.code}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('displayName')}
        />
      </NewMemberForm>
    </AuthLayout>
  );
}
