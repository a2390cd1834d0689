import type { Group, Rota } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { useMemberNames } from '@/components/people/members';
import { IconButton, Menu, useToast } from '@/components/ui';
import { joinDetails, useFormat, useNow, useTranslation } from '@/i18n';
import { type Printing, printing } from '@/platform/printing';
import { useAll, useWorkspace } from '@/store';
import { renderRotaPage } from './rotaPage';

const { print, share } = printing;

export function PrintButton({ rota, group }: { rota?: Rota; group?: Group }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const toast = useToast();
  const names = useMemberNames();
  const groups = useAll('group');
  const heading = joinDetails(useWorkspace().name, group?.name);
  const [isMenuOpen, setMenuOpen] = useState(false);

  function exportWeek(outputPage: Printing['print']): void {
    if (!rota) return;
    const page = renderRotaPage(rota, {
      t,
      format,
      now,
      heading,
      groups,
      getMemberName: names.full,
    });
    outputPage(page).catch(() => toast({ tone: 'red', message: t('shifts.print.failed') }));
  }

  if (!share) {
    const label = t('shifts.print.printOrSave');
    return (
      <IconButton
        icon="print-outline"
        label={label}
        disabled={!rota}
        onPress={() => exportWeek(print)}
      />
    );
  }
  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('shifts.print.title')}
        disabled={!rota}
        onPress={() => setMenuOpen(true)}
      />
      <Menu
        title={t('shifts.print.title')}
        open={isMenuOpen}
        onClose={() => setMenuOpen(false)}
        items={[
          {
            label: t('shifts.print.share'),
            icon: 'share-outline',
            onPress: () => exportWeek(share),
          },
          {
            label: t('shifts.print.print'),
            icon: 'print-outline',
            onPress: () => exportWeek(print),
          },
        ]}
      />
    </>
  );
}
