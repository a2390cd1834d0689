import {
  createRow,
  type Day,
  type Group,
  planWeekCopy,
  plusDays,
  shiftLength,
  type SkippedCopy,
} from '@crewlark/core';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useCommit } from '@/components/changes/useCommit';
import { MemberAvatar } from '@/components/people/MemberAvatar';
import { useMemberNames } from '@/components/people/members';
import { shiftTimes, shiftWhen } from '@/components/shifts/wording';
import { Banner, Button, ListRow, Meta, SectionHeader, Sheet, SwitchRow } from '@/components/ui';
import { joinDetails, useFormat, useTranslation } from '@/i18n';
import { useNewId, useRows } from '@/store';

interface Props {
  weekStart: Day;
  /** The grid's group filter, which also limits the copy. */
  group: Group | undefined;
  onClose: () => void;
}

export function CopyWeekSheet({ weekStart, group, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const commit = useCommit();
  const newId = useNewId();
  const rows = useRows((all) => all);
  const [overDaysOff, setOverDaysOff] = useState(false);
  const { copies, skipped, alreadyPlanned } = useMemo(
    () => planWeekCopy(rows, { day: weekStart, calendar: format, group, overDaysOff }),
    [rows, weekStart, format, group, overDaysOff],
  );
  const count = copies.length;
  const hours = format.hours(copies.reduce((total, copy) => total + shiftLength(copy), 0));
  const range = format.dayRange(weekStart, plusDays(weekStart, 6));
  const hadShifts = skipped.length + alreadyPlanned > 0;

  // One change per shift, so that a conflict on the server rolls back only that shift.
  function copyShifts(): void {
    const done = t('shifts.copy.done', { count });
    for (const copy of copies) commit(createRow('shift', newId(), copy), { done });
    onClose();
  }

  return (
    <Sheet
      open
      title={t('shifts.copy.title')}
      subtitle={joinDetails(group?.name, t('shifts.copy.into', { week: range }))}
      onClose={onClose}
      footer={
        count > 0 && (
          <Button
            icon="copy-outline"
            label={t('shifts.copy.action', { count })}
            onPress={copyShifts}
          />
        )
      }
    >
      {count > 0 ? (
        <Banner
          tone="blue"
          icon="calendar"
          title={t('shifts.copy.summary', { count, hours })}
          message={t('shifts.copy.summaryHint')}
        />
      ) : (
        <Banner
          tone="neutral"
          title={t('shifts.copy.nothing')}
          message={t(hadShifts ? 'shifts.copy.allSkippedHint' : 'shifts.copy.emptyHint')}
        />
      )}
      {alreadyPlanned > 0 && (
        <Meta
          icon="checkmark-circle-outline"
          text={t('shifts.copy.already', { count: alreadyPlanned })}
        />
      )}
      {(overDaysOff || skipped.some(({ why }) => why === 'day_off')) && (
        <SwitchRow
          title={t('shifts.copy.overDaysOff')}
          value={overDaysOff}
          onChange={setOverDaysOff}
        />
      )}
      {skipped.length > 0 && (
        <>
          <SectionHeader
            title={t('shifts.copy.skipped')}
            count={skipped.length}
            countTone="amber"
          />
          <View>
            {skipped.map((skip) => (
              <SkippedRow key={skip.sourceId} skip={skip} />
            ))}
          </View>
        </>
      )}
    </Sheet>
  );
}

function SkippedRow({ skip }: { skip: SkippedCopy }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useMemberNames();
  const times = skip.why === 'overlap' ? shiftTimes(format, skip.clash) : '';
  return (
    <ListRow
      leading={<MemberAvatar memberId={skip.copy.memberId} />}
      title={names.full(skip.copy.memberId)}
      subtitle={shiftWhen(format, skip.copy)}
    >
      <Meta
        icon="alert-circle-outline"
        color="amber"
        text={t(`shifts.copy.why.${skip.why}`, { times })}
      />
    </ListRow>
  );
}
