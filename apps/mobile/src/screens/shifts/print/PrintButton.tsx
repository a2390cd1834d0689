import type { Group, Rota } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { useMemberNames } from '@/components/people/members';
import { dotted } from '@/components/shifts/wording';
import { IconButton, Menu, useToast } from '@/components/ui';
import { useFormat, useNow, useTranslation } from '@/i18n';
import { type Printing, printing } from '@/platform/printing';
import { useAll, useWorkspace } from '@/store';
import { rotaPage } from './rotaPage';

const { print, share } = printing;

export function PrintButton({ rota, group }: { rota?: Rota; group?: Group }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const toast = useToast();
  const names = useMemberNames();
  const groups = useAll('group');
  const heading = dotted(useWorkspace().name, group?.name);
  const [choosing, setChoosing] = useState(false);

  function send(deliver: Printing['print']): void {
    if (!rota) return;
    const page = rotaPage(rota, { t, format, now, heading, groups, nameOf: names.full });
    deliver(page).catch(() => toast({ tone: 'red', message: t('shifts.print.failed') }));
  }

  if (!share) {
    const label = t('shifts.print.printOrSave');
    return (
      <IconButton icon="print-outline" label={label} disabled={!rota} onPress={() => send(print)} />
    );
  }
  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('shifts.print.title')}
        disabled={!rota}
        onPress={() => setChoosing(true)}
      />
      <Menu
        title={t('shifts.print.title')}
        open={choosing}
        onClose={() => setChoosing(false)}
        items={[
          { label: t('shifts.print.share'), icon: 'share-outline', onPress: () => send(share) },
          { label: t('shifts.print.print'), icon: 'print-outline', onPress: () => send(print) },
        ]}
      />
    </>
  );
}
