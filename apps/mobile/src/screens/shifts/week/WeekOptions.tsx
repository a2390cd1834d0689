import { memo, type ReactNode } from 'react';
import { useGroupOptions } from '@/components/people/options';
import { useShiftsToCover } from '@/components/shifts/cover';
import { usePendingDaysOffCount } from '@/components/shifts/pendingCounts';
import { Chip, ChipRow, FilterChip, Segmented } from '@/components/ui';
import { joinDetails, useTranslation } from '@/i18n';
import { type Routes, useNav } from '@/navigation';
import { useMay } from '@/store';

/** Someone who sees only their own shifts has no `view` to choose. */
interface Props extends Pick<Routes['Shifts'], 'view' | 'groupId'> {
  /** Whether shifts that need cover get a chip here, instead of a card below. */
  showsCoverChip: boolean;
  onChange: (params: Routes['Shifts']) => void;
  onThisWeek: (() => void) | undefined;
}

const views = ['mine', 'team'] as const;

export const WeekOptions = memo(function WeekOptions(props: Props): ReactNode {
  const { view, groupId, showsCoverChip, onChange, onThisWeek } = props;
  const { t } = useTranslation();
  const nav = useNav();
  const canManage = useMay('shift.manage');
  const daysOffCount = usePendingDaysOffCount();
  const coverCount = useShiftsToCover().length;
  const groups = useGroupOptions();
  return (
    <>
      {view && !canManage && (
        <Segmented
          label={t('shifts.title')}
          options={views.map((value) => ({ value, label: t(`shifts.week.${value}`) }))}
          value={view}
          onChange={(next) => onChange({ view: next })}
        />
      )}
      {/* Wraps while a group is selected, so that an active filter is never scrolled out of view. */}
      <ChipRow scroll={!groupId} label={t('shifts.week.options')}>
        {showsCoverChip && coverCount > 0 && (
          <Chip
            {...nav.link('Cover')}
            tone="amber"
            icon="swap-horizontal"
            label={t('shifts.cover.count', { count: coverCount })}
          />
        )}
        <Chip
          {...nav.link('DaysOff')}
          icon="sunny-outline"
          tone={daysOffCount > 0 ? 'amber' : undefined}
          label={joinDetails(t('shifts.daysOff.title'), daysOffCount > 0 && String(daysOffCount))}
          spokenLabel={
            daysOffCount > 0 ? t('shifts.daysOff.toAnswer', { count: daysOffCount }) : undefined
          }
        />
        {view === 'team' && groups.length > 0 && (
          <FilterChip
            label={t('shifts.week.group')}
            anyLabel={t('shifts.week.allGroups')}
            options={groups}
            value={groupId}
            onChange={(next) => onChange({ groupId: next })}
          />
        )}
        {canManage && (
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
