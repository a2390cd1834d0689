import { limits } from '@crewlark/core';
import type { ReactNode } from 'react';
import type { FieldPath, UseFormReturn } from 'react-hook-form';
import { useServerCall } from '@/components/changes/useServerCall';
import { Banner, Button, FormTextField, useDiscardGuard } from '@/components/ui';
import { useTranslation } from '@/i18n';

interface Props<Values extends { displayName: string }, Body> {
  form: UseFormReturn<Values, unknown, Body>;
  submitLabel: string;
  onSubmit: (body: Body) => Promise<void>;
  /** Focuses the name field, for a form whose other field is already filled in. */
  autoFocusName?: boolean;
  /** The field that identifies the workspace. */
  children: ReactNode;
}

/** The name field, submission and discard guard that creating and joining a workspace share. */
export function NewMemberForm<Values extends { displayName: string }, Body>({
  form,
  submitLabel,
  onSubmit,
  autoFocusName,
  children,
}: Props<Values, Body>): ReactNode {
  const { t } = useTranslation();
  const { run, busy, error } = useServerCall();
  const submitForm = form.handleSubmit((body) => run(() => onSubmit(body)));
  // A successful submission resets navigation while `busy` is still true.
  useDiscardGuard(form.formState.isDirty && !busy);
  return (
    <>
      {children}
      <FormTextField
        control={form.control}
        name={'displayName' as FieldPath<Values>}
        label={t('auth.yourName')}
        hint={t('auth.yourNameHint')}
        limit={limits.displayName}
        autoFocus={autoFocusName}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      {error && <Banner tone="red" title={error} />}
      <Button label={submitLabel} busy={busy} onPress={submitForm} />
    </>
  );
}
