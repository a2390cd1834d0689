import type { WallTime } from '@crewlark/core';
import type { ReactNode } from 'react';
import { useColumnCount } from '@/components/monitoring/useColumnCount';
import { getFirstName } from '@/components/people/members';
import { Fab, IconButton, Meta, Screen } from '@/components/ui';
import { joinDetails, useFormat, useNow, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useMay, useMe, useWorkspace } from '@/store';
import { Bell } from '../notices/Bell';
import { EmployeeLayout, ManagerLayout } from './layouts';
import { NewWorkButtons } from './NewWorkButtons';

function getDayPeriod(time: WallTime): 'morning' | 'afternoon' | 'evening' {
  if (time < '04:00' || time >= '19:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const hasTwoColumns = useColumnCount() >= 2;
  const isManager = useMay('task.manage');
  const name = getFirstName(useMe());
  const workspace = useWorkspace();
  const time = format.timeOf(useNow());
  const Layout = isManager ? ManagerLayout : EmployeeLayout;

  return (
    <Screen
      eyebrow={joinDetails(format.date(format.today), workspace.name)}
      title={t(`today.greeting.${getDayPeriod(time)}`, { name })}
      width={hasTwoColumns ? 'full' : 'readable'}
      actions={
        <>
          {hasTwoColumns && isManager && <NewWorkButtons />}
          {hasTwoColumns && (
            <IconButton icon="search-outline" label={t('common.search')} {...nav.link('Search')} />
          )}
          <Bell />
        </>
      }
      fab={<Fab icon="mic" label={t('today.speak')} {...nav.link('Voice')} />}
    >
      {!!format.zoneNote && <Meta icon="globe-outline" text={format.zoneNote} />}
      <Layout hasTwoColumns={hasTwoColumns} />
    </Screen>
  );
}
