import {
  type ActionField,
  type ActionFields,
  limits,
  requestStatuses,
  type UnlabelledAction,
} from '@crewlark/core';
import type { ReactNode } from 'react';
import { ChoiceChips, DeadlineField, Field, TextField } from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { ActionTarget } from './actionTarget';
import { idFields } from './rowOptions';
import { RowQuestion } from './RowQuestion';
import { ShiftTimesQuestion } from './ShiftTimesQuestion';
import { formatStatus } from './useActionSummary';

const textFields = [
  { name: 'title', limit: limits.taskTitle },
  { name: 'name', limit: limits.groupName },
  { name: 'clientName', limit: limits.clientName },
  { name: 'clientPhone', limit: limits.clientPhone, inputMode: 'tel' },
  { name: 'description', limit: limits.requestDescription, multiline: true },
] as const;
const dateFields = ['deadline', 'dueAt'] as const;
const selectableTaskStatuses = ['in_progress', 'done', 'cancelled'] as const;

interface Props {
  fieldNames: ActionField[];
  action: UnlabelledAction;
  target: ActionTarget;
  onAnswer: (answers: ActionFields) => void;
}

/** An input for each of `fieldNames`. */
export function FieldQuestions({ fieldNames, action, target, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const fields: ActionFields = action.fields;
  const isAsked = (name: ActionField): boolean => fieldNames.includes(name);
  const isSwap = action.type === 'shift.swap';
  const statuses = action.type === 'request.update' ? requestStatuses : selectableTaskStatuses;

  return (
    <>
      {idFields.filter(isAsked).map((name) => (
        <RowQuestion
          key={name}
          label={t(`voice.questions.${isSwap && name === 'memberId' ? 'cover' : name}`)}
          fieldName={name}
          choiceIds={action.choices?.[name]?.map(({ id }) => id)}
          value={fields[name] ?? undefined}
          onChange={(id) => onAnswer({ [name]: id })}
        />
      ))}
      {textFields
        .filter(({ name }) => isAsked(name))
        .map(({ name, ...inputProps }) => (
          <TextField
            key={name}
            {...inputProps}
            label={t(`voice.questions.${name}`)}
            autoComplete="off"
            value={fields[name] ?? ''}
            onChangeText={(text) => onAnswer({ [name]: text })}
          />
        ))}
      {dateFields.filter(isAsked).map((name) => (
        <DeadlineField
          key={name}
          required
          label={t('voice.questions.deadline')}
          value={fields[name] ?? null}
          onChange={(instant) => instant && onAnswer({ [name]: instant })}
        />
      ))}
      {(isAsked('startAt') || isAsked('endAt')) && (
        <ShiftTimesQuestion
          initialDay={fields.day}
          initialSpan={{ ...target.shift, ...fields }}
          onChange={onAnswer}
        />
      )}
      {isAsked('status') && (
        <Field label={t('voice.questions.status')}>
          <ChoiceChips
            label={t('voice.questions.status')}
            options={statuses.map((value) => ({
              value,
              label: formatStatus(t, action.type, value),
            }))}
            value={fields.status}
            onChange={(status) => onAnswer({ status })}
          />
        </Field>
      )}
    </>
  );
}
