import { compareText, type DayOff, groupBy } from '@crewlark/core';
import { type ReactNode, useMemo, useState } from 'react';
import { Button, EmptyState, Screen, type Section, SectionedList } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { useAll, useMay } from '@/store';
import { DayOffCard } from './daysOff/DayOffCard';
import { DayOffSheet } from './daysOff/DayOffSheet';

const renderDayOff = (dayOff: DayOff): ReactNode => <DayOffCard dayOff={dayOff} />;

function useSections(): Section<DayOff>[] {
  const { t } = useTranslation();
  const { today } = useFormat();
  const daysOff = useAll('dayOff');
  return useMemo(() => {
    const sorted = [...daysOff].sort((a, b) => compareText(a.startDay, b.startDay));
    const parts = groupBy(sorted, ({ status, endDay }) =>
      endDay < today || status === 'declined' ? 'rest' : status,
    );
    return [
      {
        key: 'waiting',
        title: t('shifts.daysOff.sections.waiting'),
        tone: 'amber',
        items: parts.get('requested') ?? [],
      },
      {
        key: 'coming',
        title: t('shifts.daysOff.sections.coming'),
        items: parts.get('approved') ?? [],
      },
      {
        key: 'rest',
        title: t('shifts.daysOff.sections.rest'),
        items: parts.get('rest')?.reverse() ?? [],
      },
    ];
  }, [daysOff, today, t]);
}

export function DaysOffScreen(): ReactNode {
  const { t } = useTranslation();
  const plans = useMay('shift.manage');
  const [asking, setAsking] = useState(false);
  const label = t(plans ? 'shifts.daysOff.add' : 'shifts.daysOff.ask');
  return (
    <Screen
      title={t('shifts.daysOff.title')}
      body="list"
      footer={<Button icon="add" label={label} onPress={() => setAsking(true)} />}
    >
      <SectionedList
        sections={useSections()}
        renderItem={renderDayOff}
        empty={
          <EmptyState
            icon="sunny"
            tone="amber"
            title={t('shifts.daysOff.empty')}
            hint={t(plans ? 'shifts.daysOff.emptyHintManager' : 'shifts.daysOff.emptyHint')}
          />
        }
      />
      <DayOffSheet title={label} open={asking} onClose={() => setAsking(false)} />
    </Screen>
  );
}
