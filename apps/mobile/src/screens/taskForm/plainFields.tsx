import { limits, priorities, type TaskDraft } from '@crewlark/core';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { ChecklistEditor } from '@/components/checklist/ChecklistEditor';
import {
  ChoiceChips,
  Field,
  FormTextField,
  ListCard,
  Stepper,
  SwitchRow,
  TextField,
} from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { DetailProps } from './detailProps';
import { useDraftField } from './draftHooks';

const POINTS_STEP = 5;

export function TitleField({ autoFocus }: Pick<DetailProps, 'autoFocus'>): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<TaskDraft, 'title'>({ name: 'title' });
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      // `multiline` only makes a long title wrap: Enter submits, and pasted newlines become spaces.
      multiline
      variant="message"
      onChangeText={(text) => onChange(text.replace(/[\r\n]+/g, ' '))}
      blurOnSubmit
      onSubmitEditing={() => Keyboard.dismiss()}
      enterKeyHint="done"
      label={t('taskForm.title')}
      placeholder={t('taskForm.titlePlaceholder')}
      limit={limits.taskTitle}
      autoFocus={autoFocus}
      autoComplete="off"
    />
  );
}

export function DescriptionField({ autoFocus }: DetailProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={useFormContext<TaskDraft>().control}
      name="description"
      label={t('taskForm.description')}
      limit={limits.taskDescription}
      autoFocus={autoFocus}
      multiline
    />
  );
}

export function ChecklistField({ autoFocus }: DetailProps): ReactNode {
  return <ChecklistEditor {...useDraftField('checklist')} autoFocus={autoFocus} />;
}

export function PriorityField(): ReactNode {
  const { t } = useTranslation();
  const label = t('taskForm.priority.label');
  return (
    <Field label={label}>
      <ChoiceChips
        {...useDraftField('priority')}
        label={label}
        options={priorities.map((value) => ({ value, label: t(`taskForm.priority.${value}`) }))}
      />
    </Field>
  );
}

export function PhotoField(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      <SwitchRow
        {...useDraftField('photoRequired')}
        icon="camera"
        title={t('taskForm.photo')}
        subtitle={t('taskForm.photoHint')}
      />
    </ListCard>
  );
}

export function PointsField(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      <Stepper
        {...useDraftField('bonusPoints')}
        icon="star"
        tone="violet"
        title={t('taskForm.points')}
        max={limits.bonusPoints}
        step={POINTS_STEP}
      />
    </ListCard>
  );
}
