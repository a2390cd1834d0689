import { needsCover, type Shift, shiftsDuring } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { ShiftRow } from '@/components/shifts/ShiftRow';
import { Button, ListCard, Row, Screen, SectionHeader } from '@/components/ui';
import { useNow, useTranslation } from '@/i18n';
import { type ScreenProps, useNav } from '@/navigation';
import { useMay, useMe, useRow, useRows, useWorkspace } from '@/store';
import { CoverBanner } from './detail/CoverBanner';
import { CoverDecision } from './detail/CoverDecision';
import { OfferButton } from './detail/OfferButton';
import { OwnAnswers } from './detail/OwnAnswers';
import { ReassignSheet } from './detail/ReassignSheet';
import { ShiftFacts } from './detail/ShiftFacts';
import { ShiftMenu } from './detail/ShiftMenu';
import { ShiftTasks } from './detail/ShiftTasks';
import { MissingShift } from './MissingShift';

export function ShiftScreen({ params }: ScreenProps<'Shift'>): ReactNode {
  const shift = useRow('shift', params.id);
  const canManage = useMay('shift.manage');
  const now = useNow();
  if (!shift) return <MissingShift />;
  const isUpcoming = shift.endAt > now && shift.status !== 'done';
  return canManage && isUpcoming && needsCover(shift) ? (
    <CoverDecision shift={shift} />
  ) : (
    <ShiftDetail shift={shift} isUpcoming={isUpcoming} canManage={canManage} />
  );
}

interface Props {
  shift: Shift;
  isUpcoming: boolean;
  canManage: boolean;
}

function ShiftDetail({ shift, isUpcoming, canManage }: Props): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const isOwn = useMe().id === shift.memberId;
  const canSeeTeam = useWorkspace().shareRota || canManage;
  const concurrentShifts = useRows((rows) =>
    shiftsDuring(rows, shift).filter(({ id }) => id !== shift.id),
  );
  const [isReassignOpen, setReassignOpen] = useState(false);
  const openReassign = (): void => setReassignOpen(true);

  function renderActions(): ReactNode {
    if (isUpcoming && isOwn) return shift.status !== 'declined' && <OwnAnswers shift={shift} />;
    if (!canManage) return isUpcoming && needsCover(shift) && <OfferButton shift={shift} />;
    return (
      <Row wrap>
        <Button
          grow
          variant="secondary"
          icon="swap-horizontal"
          label={t('shifts.cover.reassign')}
          onPress={openReassign}
        />
        <Button
          grow
          icon="create-outline"
          label={t('common.edit')}
          {...nav.link('ShiftForm', { id: shift.id })}
        />
      </Row>
    );
  }

  return (
    <Screen
      title={t('nav.titles.Shift')}
      actions={canManage && <ShiftMenu shift={shift} onReassign={openReassign} />}
      footer={renderActions()}
    >
      <ShiftFacts shift={shift} />
      {isUpcoming && needsCover(shift) && <CoverBanner shift={shift} />}
      {isUpcoming && <ShiftTasks shift={shift} />}
      {canSeeTeam && concurrentShifts.length > 0 && (
        <>
          <SectionHeader title={t('shifts.detail.alsoWorking')} count={concurrentShifts.length} />
          <ListCard>
            {concurrentShifts.map(({ id }) => (
              <ShiftRow key={id} shiftId={id} showMember />
            ))}
          </ListCard>
        </>
      )}
      {isReassignOpen && <ReassignSheet shift={shift} onClose={() => setReassignOpen(false)} />}
    </Screen>
  );
}
