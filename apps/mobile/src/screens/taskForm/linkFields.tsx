import { clip, compareText, isOpen } from '@crewlark/core';
import { type ReactNode, useMemo } from 'react';
import { useGroupOptions } from '@/components/people/options';
import { ChoiceChips, Field, SelectField } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useAll } from '@/store';
import { useDraftField } from './draftHooks';

const MAX_GROUP_CHIP_COUNT = 8;
const REQUEST_HINT_LENGTH = 80;

export function GroupField(): ReactNode {
  const { t } = useTranslation();
  const groups = useGroupOptions();
  const choice = {
    ...useDraftField('groupId'),
    label: t('taskForm.group'),
    options: [{ value: null, label: t('taskForm.noGroup') }, ...groups],
  };
  if (groups.length > MAX_GROUP_CHIP_COUNT) return <SelectField {...choice} />;
  return (
    <Field label={choice.label} hint={groups.length === 0 ? t('taskForm.noGroups') : undefined}>
      <ChoiceChips {...choice} />
    </Field>
  );
}

export function RequestField(): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useDraftField('requestId');
  const requests = useAll('clientRequest');
  const options = useMemo(
    () =>
      requests
        .filter((request) => isOpen(request) || request.id === value)
        .sort((a, b) => compareText(b.createdAt, a.createdAt))
        .map(({ id, clientName, description }) => ({
          value: id,
          label: clientName,
          hint: clip(description, REQUEST_HINT_LENGTH).replace(/\s+/g, ' '),
        })),
    [requests, value],
  );
  return (
    <SelectField
      label={t('taskForm.request')}
      options={[{ value: null, label: t('taskForm.noRequest') }, ...options]}
      value={value}
      onChange={onChange}
    />
  );
}
