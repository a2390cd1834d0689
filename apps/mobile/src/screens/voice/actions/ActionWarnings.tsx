import {
  type ActionFields,
  checkShiftEntry,
  type RefusalError,
  type Shift,
  type UnlabelledAction,
} from '@crewlark/core';
import type { ReactNode } from 'react';
import { useFailureWords } from '@/components/changes/useFailureWords';
import { Banner } from '@/components/ui';
import { useFormat, useNow, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { EntryWarning } from '@/screens/shifts/form/EntryWarning';
import { useRows } from '@/store';
import type { ActionTarget } from './actionTarget';
import { useTargetLink } from './useTargetLink';

const MAX_BLOCKER_COUNT = 5;

interface Props {
  action: UnlabelledAction;
  target: ActionTarget;
  refusal: RefusalError | undefined;
}

/** Why the action would be refused, or what the speaker should know before confirming it. */
export function ActionWarnings({ action, target, refusal }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const fields: ActionFields = action.fields;
  const isShiftEdit = action.type === 'shift.create' || action.type === 'shift.update';
  const isShiftOverlap = isShiftEdit && refusal?.code === 'shift_overlap';
  if (refusal && !isShiftOverlap) return <RefusalBanner refusal={refusal} target={target} />;

  const newTime = fields.deadline ?? fields.dueAt ?? fields.endAt;
  const isRepeating = !!target.task && target.task.repeatRule !== 'none';
  return (
    <>
      {isShiftEdit && <ShiftWarning fields={fields} shift={target.shift} />}
      {!!newTime && newTime < now && <Banner tone="amber" title={t('voice.warnings.past')} />}
      {isRepeating && fields.status === 'cancelled' && (
        <Banner tone="amber" icon="repeat" title={t('voice.warnings.endsSeries')} />
      )}
    </>
  );
}

function ShiftWarning({ fields, shift }: { fields: ActionFields; shift?: Shift }): ReactNode {
  const { timezone: zone, dayOf, timeOf } = useFormat();
  const rows = useRows((allRows) => allRows);
  const { memberId, startAt, endAt } = { ...shift, ...fields };
  if (!memberId || !startAt || !endAt) return null;
  const entry = { memberId, days: [dayOf(startAt)], start: timeOf(startAt), end: timeOf(endAt) };
  const check = checkShiftEntry(rows, entry, { zone, editing: shift });
  return <EntryWarning check={check} memberId={memberId} />;
}

function RefusalBanner({
  refusal,
  target,
}: {
  refusal: RefusalError;
  target: ActionTarget;
}): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const formatFailure = useFailureWords();
  const { reason, items = [] } = refusal.details;
  const blockerLines = items.slice(0, MAX_BLOCKER_COUNT).map(({ text }) => `• ${text}`);

  const targetLink = useTargetLink(target);
  const proofLink = target.task && {
    label: t('voice.open.proof'),
    ...nav.link('Proof', { taskId: target.task.id }),
  };

  return (
    <Banner
      tone="red"
      title={formatFailure(refusal)}
      message={blockerLines.join('\n') + (items.length > MAX_BLOCKER_COUNT ? '\n…' : '')}
      action={reason === 'photo_needed' ? proofLink : targetLink}
    />
  );
}
