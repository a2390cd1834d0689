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
import { MissingShift } from './MissingShift';

export function ShiftScreen({ params }: ScreenProps<'Shift'>): ReactNode {
  const shift = useRow('shift', params.id);
  const plans = useMay('shift.manage');
  const now = useNow();
  if (!shift) return <MissingShift />;
  const ahead = shift.endAt > now && shift.status !== 'done';
  return plans && ahead && needsCover(shift) ? (
    <CoverDecision shift={shift} />
  ) : (
    <ShiftDetail shift={shift} ahead={ahead} plans={plans} />
  );
}

interface Props {
  shift: Shift;
  ahead: boolean;
  plans: boolean;
}

function ShiftDetail({ shift, ahead, plans }: Props): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const isOwn = useMe().id === shift.memberId;
  const seesTeam = useWorkspace().shareRota || plans;
  const others = useRows((rows) => shiftsDuring(rows, shift).filter(({ id }) => id !== shift.id));
  const [reassigning, setReassigning] = useState(false);
  const reassign = (): void => setReassigning(true);

  function answers(): ReactNode {
    if (ahead && isOwn) return shift.status !== 'declined' && <OwnAnswers shift={shift} />;
    if (!plans) return ahead && needsCover(shift) && <OfferButton shift={shift} />;
    return (
      <Row wrap>
        <Button
          grow
          variant="secondary"
          icon="swap-horizontal"
          label={t('shifts.cover.reassign')}
          onPress={reassign}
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
      actions={plans && <ShiftMenu shift={shift} onReassign={reassign} />}
      footer={answers()}
    >
      <ShiftFacts shift={shift} />
      {ahead && needsCover(shift) && <CoverBanner shift={shift} />}
      {seesTeam && others.length > 0 && (
        <>
          <SectionHeader title={t('shifts.detail.alsoWorking')} count={others.length} />
          <ListCard>
            {others.map(({ id }) => (
              <ShiftRow key={id} shiftId={id} showMember />
            ))}
          </ListCard>
        </>
      )}
      {reassigning && <ReassignSheet shift={shift} onClose={() => setReassigning(false)} />}
    </Screen>
  );
}
