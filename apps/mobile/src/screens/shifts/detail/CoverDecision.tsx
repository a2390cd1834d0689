import { editRow, type Shift } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useCommit } from '@/components/changes/useCommit';
import { useMemberNames } from '@/components/people/members';
import { Button, Icon, ListCard, ListRow, Row, Screen, SectionHeader, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useMe, useRow } from '@/store';
import { useReassign } from '../useReassign';
import { CoverBanner } from './CoverBanner';
import { ShiftFacts } from './ShiftFacts';
import { ShiftMenu } from './ShiftMenu';
import { useSubstitutes } from './useSubstitutes';

/** A shift that needs cover, as a manager sees it: who is free, and the answer. */
export function CoverDecision({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const { options, favourite } = useSubstitutes(shift);
  const [picked, setPicked] = useState<string>();
  const chosen = picked ?? favourite;
  return (
    <Screen
      title={t('nav.titles.Shift')}
      actions={<ShiftMenu shift={shift} />}
      footer={<Answers shift={shift} chosen={chosen} />}
    >
      <ShiftFacts shift={shift} />
      <CoverBanner shift={shift} />
      <SectionHeader title={t('shifts.cover.whoTakes')} />
      {options.length === 0 ? (
        <Text color="quiet">{t('shifts.cover.nobody')}</Text>
      ) : (
        <View role="radiogroup" aria-label={t('shifts.cover.whoTakes')}>
          <ListCard>
            {options.map(({ value, label, hint, trailing, ...row }) => (
              <ListRow
                key={value}
                {...row}
                role="radio"
                active={value === chosen}
                title={label}
                subtitle={hint}
                onPress={() => setPicked(value)}
                trailing={
                  <Icon
                    name={value === chosen ? 'checkmark-circle' : 'ellipse-outline'}
                    color={value === chosen ? 'blue' : 'quiet'}
                    size={24}
                  />
                }
              >
                {trailing && <Row>{trailing}</Row>}
              </ListRow>
            ))}
          </ListCard>
        </View>
      )}
    </Screen>
  );
}

function Answers({ shift, chosen }: { shift: Shift; chosen: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const commit = useCommit();
  const reassign = useReassign();
  const names = useMemberNames();
  const isOwn = useMe().id === shift.memberId;
  const member = useRow('member', shift.memberId);
  const isSwap = shift.status === 'swap_requested';
  const name = names.short(shift.memberId);
  const keepLabel = t(isSwap ? 'shifts.swap.refuse' : 'shifts.cover.giveBack');
  const giveLabel = chosen
    ? t('shifts.cover.giveTo', { name: names.short(chosen) })
    : t('shifts.cover.reassign');

  function keepMember(): void {
    commit(editRow('shift', shift.id, { status: 'planned' }), {
      done: t('shifts.swap.refused', { name }),
      undoable: true,
    });
  }

  return (
    <Row wrap>
      {member?.active && (
        <Button
          variant="secondary"
          label={isOwn ? t('shifts.swap.keep') : keepLabel}
          onPress={keepMember}
        />
      )}
      <Button
        grow
        label={isSwap ? t('shifts.swap.approve') : giveLabel}
        disabled={!chosen}
        onPress={() => chosen && reassign(shift, chosen)}
      />
    </Row>
  );
}
