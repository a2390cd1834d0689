import { limits } from '@crewlark/core';
import type { ReactNode } from 'react';
import type { FieldPath, UseFormReturn } from 'react-hook-form';
import { useServerCall } from '@/components/changes/useServerCall';
import { Banner, Button, FormTextField } from '@/components/ui';
import { useTranslation } from '@/i18n';

interface Props<Values extends { displayName: string }, Body> {
  form: UseFormReturn<Values, unknown, Body>;
  submitLabel: string;
  onSubmit: (body: Body) => Promise<void>;
  /** The field that says which workspace. */
  children: ReactNode;
}

/** What creating and joining share: the member's name, and the call that lets them in. */
export function NewMemberForm<Values extends { displayName: string }, Body>({
  form,
  submitLabel,
  onSubmit,
  children,
}: Props<Values, Body>): ReactNode {
  const { t } = useTranslation();
  const { run, busy, error } = useServerCall();
  const submit = form.handleSubmit((body) => run(() => onSubmit(body)));
  return (
    <>
      {children}
      <FormTextField
        control={form.control}
        name={'displayName' as FieldPath<Values>}
        label={t('auth.yourName')}
        hint={t('auth.yourNameHint')}
        limit={limits.displayName}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {error && <Banner tone="red" title={error} />}
      <Button label={submitLabel} busy={busy} onPress={submit} />
    </>
  );
}
