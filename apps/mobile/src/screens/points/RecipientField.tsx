import type { ReactNode } from 'react';
import { useMemberNames } from '@/components/people/members';
import { Avatar, ChoiceChips, Field, SelectField } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useAwardRecipients } from './hooks';

const MAX_CHIP_COUNT = 6;

interface Props {
  value: string;
  onChange: (memberId: string) => void;
  error: string | undefined;
}

/** Selects who gets an award: with one tap in a small team, and from a list in a larger one. */
export function RecipientField({ error, ...selection }: Props): ReactNode {
  const { t } = useTranslation();
  const names = useMemberNames();
  const recipients = useAwardRecipients();
  const usesChips = recipients.length <= MAX_CHIP_COUNT;
  const label = t('points.form.member');
  const options = recipients.map(({ id, displayName }) => ({
    value: id,
    label: usesChips ? names.short(id) : displayName,
    leading: <Avatar name={displayName} size="small" />,
  }));

  if (!usesChips)
    return <SelectField {...selection} label={label} options={options} error={error} />;
  return (
    <Field label={label} error={error}>
      <ChoiceChips {...selection} label={label} options={options} />
    </Field>
  );
}
