import { confirmShift, editRow, type Shift } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import { Button, Row, useConfirm } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { SwapSheet } from './SwapSheet';

/** What a member can say about a shift of their own that is still ahead. */
export function OwnAnswers({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const commit = useCommit();
  const ask = useConfirm();
  const [swapping, setSwapping] = useState(false);
  const confirm = (done: string): void => void commit(confirmShift(shift), { done });

  async function decline(): Promise<void> {
    const sure = await ask({
      danger: true,
      title: t('shifts.detail.declineTitle'),
      message: t('shifts.detail.declineMessage'),
      confirmLabel: t('shifts.detail.declineConfirm'),
    });
    if (!sure) return;
    commit(editRow('shift', shift.id, { status: 'declined' }), {
      done: t('shifts.detail.declined'),
    });
  }

  if (shift.status === 'swap_requested') {
    return (
      <Button
        variant="secondary"
        label={t('shifts.swap.keep')}
        onPress={() => confirm(t('shifts.swap.kept'))}
      />
    );
  }
  return (
    <>
      <Row wrap>
        <Button grow variant="danger" label={t('shifts.detail.decline')} onPress={decline} />
        <Button
          grow
          variant="secondary"
          icon="swap-horizontal"
          label={t('shifts.swap.request')}
          onPress={() => setSwapping(true)}
        />
      </Row>
      {shift.status === 'planned' && (
        <Button
          icon="checkmark"
          label={t('shifts.detail.confirm')}
          onPress={() => confirm(t('shifts.week.confirmed', { count: 1 }))}
        />
      )}
      {swapping && <SwapSheet shift={shift} onClose={() => setSwapping(false)} />}
    </>
  );
}
