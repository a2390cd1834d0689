import type { Day, Group, Rota } from '@crewlark/core';
import type { ReactNode } from 'react';
import { Button, IconButton } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useMay } from '@/store';
import { useDensity } from '../grid/density';
import { PrintButton } from '../print/PrintButton';

interface Props {
  first: Day;
  rota: Rota | undefined;
  group: Group | undefined;
  onCopy: (() => void) | undefined;
}

export function WeekActions({ first, rota, group, onCopy }: Props): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const roomy = useDensity() === 'roomy';
  const print = <PrintButton rota={rota} group={group} />;
  if (!useMay('shift.manage')) return print;

  const copy = {
    icon: 'copy-outline',
    label: t('shifts.copy.title'),
    disabled: !onCopy,
    onPress: () => onCopy?.(),
  } as const;
  const add = {
    icon: 'add',
    label: t('shifts.newShift'),
    variant: 'primary',
    ...nav.link('ShiftForm', { week: first, draft: { groupId: group?.id } }),
  } as const;
  return (
    <>
      {print}
      {roomy ? <Button {...copy} variant="secondary" size="small" /> : <IconButton {...copy} />}
      {roomy ? <Button {...add} size="small" /> : <IconButton {...add} />}
    </>
  );
}
