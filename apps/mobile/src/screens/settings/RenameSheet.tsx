import { field } from '@crewlark/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button, FormTextField, Sheet } from '@/components/ui';
import { useSchemaForm, useTranslation } from '@/i18n';
import type { Committed } from '@/store';

interface Props {
  title: string;
  label: string;
  hint?: string;
  name: string;
  maxLength: number;
  onSave: (name: string) => Committed;
  onClose: () => void;
}

export function RenameSheet({
  title,
  label,
  hint,
  name,
  maxLength,
  onSave,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const schema = z.object({ name: field.requiredText(maxLength) });
  const { control, handleSubmit, formState } = useSchemaForm(schema, { name });

  const saveName = handleSubmit((values) => {
    if (values.name === name || onSave(values.name).status === 'applied') onClose();
  });

  return (
    <Sheet
      open
      title={title}
      onClose={onClose}
      isDirty={formState.isDirty}
      footer={<Button label={t('common.save')} onPress={() => saveName()} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={label}
        hint={hint}
        limit={maxLength}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={() => saveName()}
      />
    </Sheet>
  );
}
