import { joinWorkspaceBody } from '@crewlark/core';
import type { ReactNode } from 'react';
import { Button, FormTextField } from '@/components/ui';
import { useFormat, useSchemaForm, useTranslation } from '@/i18n';
import { type Routes, useNav } from '@/navigation';
import { useClient, useMembership } from '@/store';
import { AccountFooter } from './AccountFooter';
import { AuthLayout } from './layout/AuthLayout';
import { NewMemberForm } from './NewMemberForm';

const INVITE_LINK = /\/join\/(\w+)/;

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
  /** Reduces a pasted invite link, or the whole shared message, to its code. */
  function extractPastedCode(text: string): void {
    const code = INVITE_LINK.exec(text)?.[1];
    if (code) form.setValue('code', code, { shouldValidate: true });
  }

  // Members also reopen their used invite link to get back to the app.
  const footer = membership ? (
    !!params.code && (
      <Button
        variant="ghost"
        label={t('auth.join.openCurrent', { name: membership.workspaceName })}
        {...nav.link('Today')}
      />
    )
  ) : (
    <AccountFooter />
  );

  return (
    <AuthLayout
      title={t('auth.join.title')}
      hint={t(params.code ? 'auth.join.linkHint' : 'auth.join.hint')}
      onBack={nav.back}
      footer={footer}
    >
      <NewMemberForm
        form={form}
        autoFocusName={!!params.code && !membership}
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
          onChangeText={extractPastedCode}
          onSubmitEditing={() => form.setFocus('displayName')}
        />
      </NewMemberForm>
    </AuthLayout>
  );
}
