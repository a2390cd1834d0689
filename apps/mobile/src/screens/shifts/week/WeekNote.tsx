import type { ReactNode } from 'react';
import { Banner, ErrorState, LoadingState, Meta } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import type { Week } from './useWeek';

interface Props {
  week: Week;
  /** The user can fill the week that they are looking at. */
  planning: boolean;
  onCopy: (() => void) | undefined;
}

/** Says why a week is missing, read-only or empty, and whose clock its times follow. */
export function WeekNote(props: Props): ReactNode {
  const { zoneNote } = useFormat();
  return (
    <>
      <WeekState {...props} />
      {!!zoneNote && <Meta icon="globe-outline" text={zoneNote} />}
    </>
  );
}

function WeekState({ week, planning, onCopy }: Props): ReactNode {
  const { rota, held, retry, previousWeekHasShifts } = week;
  const { t } = useTranslation();
  if (!rota) {
    return retry ? (
      <ErrorState hint={t('shifts.week.oldOffline')} onRetry={retry} />
    ) : (
      <LoadingState />
    );
  }
  if (!held) return <Meta icon="lock-closed-outline" text={t('shifts.week.old')} />;
  if (rota.lines.length === 0)
    return <Banner tone="neutral" title={t('shifts.week.nobodyInGroup')} />;
  if (rota.lines.some(({ cells }) => cells.some(({ shifts }) => shifts.length > 0))) return null;
  return (
    <Banner
      tone="blue"
      icon="calendar"
      title={t('shifts.week.empty')}
      message={t(planning ? 'shifts.week.emptyHintManager' : 'shifts.week.emptyHint')}
      action={
        planning && onCopy && previousWeekHasShifts
          ? { label: t('shifts.week.startFromLast'), icon: 'copy-outline', onPress: onCopy }
          : undefined
      }
    />
  );
}
