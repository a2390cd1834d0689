import { limits } from '@crewlark/core';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { Button, DeadlineField, FormTextField, Screen } from '@/components/ui';
import { useNow, useTranslation } from '@/i18n';
import { ClientNameField } from './ClientNameField';
import { MoveTasksSheet } from './MoveTasksSheet';
import { type RequestSource, useRequestForm } from './useRequestForm';

export function RequestForm({ request, draft }: RequestSource): ReactNode {
  const { t } = useTranslation();
  const { form, submit, question } = useRequestForm({ request, draft });
  const { control } = form;
  const now = useNow();

  return (
    <Screen
      title={t(request ? 'requests.form.edit' : 'requests.new')}
      gap={16}
      footer={<Button label={t('requests.form.save')} onPress={submit} />}
    >
      <ClientNameField form={form} autoFocus={!request && !draft?.clientName} />
      <FormTextField
        optional
        control={control}
        name="clientPhone"
        label={t('requests.form.clientPhone')}
        limit={limits.clientPhone}
        inputMode="tel"
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('address')}
      />
      <FormTextField
        optional
        control={control}
        name="address"
        label={t('requests.form.address')}
        limit={limits.address}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t('requests.form.description')}
        placeholder={t('requests.form.descriptionPlaceholder')}
        limit={limits.requestDescription}
      />
      <Controller
        control={control}
        name="dueAt"
        render={({ field, fieldState }) => (
          <DeadlineField
            label={t('requests.form.dueAt')}
            value={field.value ?? null}
            hint={field.value && field.value < now ? t('taskForm.past') : undefined}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      {question && <MoveTasksSheet {...question} />}
    </Screen>
  );
}
