import { editRow, type Shift, shiftsDuring } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import { useMemberOptions } from '@/components/people/options';
import { shiftTimes, shiftWhen } from '@/components/shifts/wording';
import { Button, SelectField, Sheet } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { useRows } from '@/store';

export function SwapSheet({ shift, onClose }: { shift: Shift; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const commit = useCommit();
  const [coverById, setCoverById] = useState<string | null>(null);

  // Unless the rota is shared, the device cannot tell who is free, so nobody is called free.
  const meanwhile = useRows((rows) => shiftsDuring(rows, shift));
  const colleagues = useMemberOptions()
    .filter(({ value }) => value !== shift.memberId)
    .map((option) => {
      const clash = meanwhile.find(({ memberId }) => memberId === option.value);
      const hint = clash && t('shifts.cover.busy', { times: shiftTimes(format, clash) });
      return { ...option, hint, disabled: clash !== undefined };
    });

  function send(): void {
    const request = editRow('shift', shift.id, { status: 'swap_requested', coverById });
    commit(request, { done: t('shifts.swap.sent') });
    onClose();
  }

  return (
    <Sheet
      open
      title={t('shifts.swap.request')}
      subtitle={shiftWhen(format, shift)}
      onClose={onClose}
      footer={<Button label={t('shifts.swap.send')} onPress={send} />}
    >
      <SelectField<string | null>
        label={t('shifts.swap.suggest')}
        hint={t('shifts.swap.explain')}
        options={[
          { value: null, label: t('shifts.swap.anyone'), hint: t('shifts.swap.anyoneHint') },
          ...colleagues,
        ]}
        value={coverById}
        onChange={setCoverById}
      />
    </Sheet>
  );
}
