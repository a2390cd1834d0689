import { memo, type ReactNode } from 'react';
import { Chip, ChipRow, FilterChip, Segmented } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { type Routes, useNav } from '@/navigation';
import { useMay } from '@/store';
import { useGroupOptions } from '../options';
import { useDaysOffToAnswer } from '../useAnswersOwed';

/** Someone who sees only their own shifts has no `view` to choose. */
interface Props extends Pick<Routes['Shifts'], 'view' | 'groupId'> {
  onChange: (params: Routes['Shifts']) => void;
  onThisWeek: (() => void) | undefined;
}

const views = ['mine', 'team'] as const;

export const WeekOptions = memo(function WeekOptions(props: Props): ReactNode {
  const { view, groupId, onChange, onThisWeek } = props;
  const { t } = useTranslation();
  const nav = useNav();
  const plans = useMay('shift.manage');
  const count = useDaysOffToAnswer();
  const groups = useGroupOptions();
  return (
    <>
      {view && !plans && (
        <Segmented
          label={t('shifts.title')}
          options={views.map((value) => ({ value, label: t(`shifts.week.${value}`) }))}
          value={view}
          onChange={(next) => onChange({ view: next })}
        />
      )}
      <ChipRow scroll label={t('shifts.week.options')}>
        {view === 'team' && groups.length > 0 && (
          <FilterChip
            label={t('shifts.week.group')}
            anyLabel={t('shifts.week.allGroups')}
            options={groups}
            value={groupId}
            onChange={(next) => onChange({ groupId: next })}
          />
        )}
        <Chip
          {...nav.link('DaysOff')}
          icon="sunny-outline"
          label={count > 0 ? `${t('shifts.daysOff.title')} · ${count}` : t('shifts.daysOff.title')}
          spokenLabel={count > 0 ? t('shifts.daysOff.toAnswer', { count }) : undefined}
        />
        {plans && (
          <Chip
            label={t('shifts.week.mine')}
            selected={view === 'mine'}
            onPress={() => onChange({ view: view === 'mine' ? undefined : 'mine' })}
          />
        )}
        {onThisWeek && (
          <Chip
            icon="arrow-undo-outline"
            label={t('shifts.week.backToCurrent')}
            onPress={onThisWeek}
          />
        )}
      </ChipRow>
    </>
  );
});
