import { limits, reportRange, type ReportRange } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { Button, DayField, Sheet } from '@/components/ui';
import { useTranslation } from '@/i18n';

interface Props {
  initialRange: ReportRange;
  onApply: (range: ReportRange) => void;
  onClose: () => void;
}

export function CustomRangeSheet({ initialRange, onApply, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [range, setRange] = useState(initialRange);
  const isValid = reportRange.safeParse(range).success;
  const errorMessage =
    range.to < range.from
      ? t('reports.range.reversed')
      : t('reports.range.tooLong', { days: limits.reportDays });

  function applyRange(): void {
    onApply(range);
    onClose();
  }

  return (
    <Sheet
      open
      title={t('reports.range.choose')}
      onClose={onClose}
      footer={<Button label={t('reports.range.apply')} disabled={!isValid} onPress={applyRange} />}
    >
      <DayField
        label={t('reports.range.from')}
        value={range.from}
        onChange={(from) => setRange({ ...range, from })}
      />
      <DayField
        label={t('reports.range.to')}
        error={isValid ? undefined : errorMessage}
        value={range.to}
        onChange={(to) => setRange({ ...range, to })}
      />
    </Sheet>
  );
}
