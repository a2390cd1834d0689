import type { ReactNode } from 'react';
import { useGroupOptions } from '@/components/people/options';
import { ChoiceChips, Field } from '@/components/ui';
import { useTranslation } from '@/i18n';

interface Props {
  value: string | null;
  onChange: (groupId: string | null) => void;
}

export function GroupChips(choice: Props): ReactNode {
  const { t } = useTranslation();
  const groups = useGroupOptions();
  const label = t('shifts.form.group');
  if (groups.length === 0) return null;
  return (
    <Field label={label}>
      <ChoiceChips
        {...choice}
        scroll
        label={label}
        options={[{ value: null, label: t('common.none') }, ...groups]}
      />
    </Field>
  );
}
