import type { Shift } from '@crewlark/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MemberAvatar } from '@/components/people/MemberAvatar';
import { useMemberNames } from '@/components/people/members';
import { useCoverReason, useOffersWords } from '@/components/shifts/cover';
import { statusLook } from '@/components/shifts/statusLook';
import { shiftTimes } from '@/components/shifts/wording';
import { Button, Card, ListRow, Meta, Pill, Row } from '@/components/ui';
import { joinDetails, useFormat, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useMay, useMe, useRow } from '@/store';
import { OfferButton } from './detail/OfferButton';
import { useSubstitutes } from './detail/useSubstitutes';
import { useReassign } from './useReassign';

export function CoverCard({ shift }: { shift: Shift }): ReactNode {
  const format = useFormat();
  const nav = useNav();
  const canManage = useMay('shift.manage');
  const isOwn = useMe().id === shift.memberId;
  const group = useRow('group', shift.groupId);
  const getCoverReason = useCoverReason();
  const offers = useOffersWords(shift);
  return (
    <Card>
      <View style={styles.flush}>
        <ListRow
          {...nav.link('Shift', { id: shift.id })}
          leading={<MemberAvatar memberId={shift.memberId} />}
          title={format.day(format.dayOf(shift.startAt))}
          subtitle={joinDetails(shiftTimes(format, shift), group?.name)}
        />
      </View>
      <Row wrap>
        <Pill label={getCoverReason(shift)} {...statusLook[shift.status]} />
        <Meta icon="hand-right-outline" text={offers} color={shift.coverById ? 'green' : 'quiet'} />
      </Row>
      {canManage ? <QuickAnswer shift={shift} /> : !isOwn && <OfferButton shift={shift} />}
    </Card>
  );
}

function QuickAnswer({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const names = useMemberNames();
  const reassign = useReassign();
  const { favourite } = useSubstitutes(shift);
  const shiftLink = nav.link('Shift', { id: shift.id });
  if (!favourite)
    return <Button {...shiftLink} size="small" variant="tinted" label={t('shifts.cover.choose')} />;
  return (
    <Row wrap>
      <Button
        {...shiftLink}
        grow
        size="small"
        variant="secondary"
        label={t('shifts.cover.someoneElse')}
      />
      <Button
        grow
        size="small"
        label={t('shifts.cover.giveTo', { name: names.short(favourite) })}
        onPress={() => reassign(shift, favourite)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ flush: { marginVertical: -8 } });
