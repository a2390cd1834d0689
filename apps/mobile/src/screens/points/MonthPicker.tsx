import { type ReactNode, useState } from 'react';
import { Chip, OptionSheet } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';

interface Props {
  months: string[];
  value: string;
  onChange: (month: string) => void;
}

export function MonthPicker({ months, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={format.month(value)}
        spokenLabel={`${t('points.month')}: ${format.month(value)}`}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        open={isOpen}
        onClose={() => setIsOpen(false)}
        label={t('points.month')}
        options={months.map((month) => ({ value: month, label: format.month(month) }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
