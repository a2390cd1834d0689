import { createRow, limits, writesOf } from '@crewlark/core';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useCommit } from '@/components/changes/useCommit';
import { useMemberNames } from '@/components/people/members';
import {
  Button,
  ChoiceChips,
  FormTextField,
  Segmented,
  Sheet,
  Stack,
  useToast,
} from '@/components/ui';
import { useFormat, useSchemaForm, useTranslation } from '@/i18n';
import { useNewId } from '@/store';
import { awardForm } from './awardForm';
import { RecipientField } from './RecipientField';

const LEADING_MINUS = /^\s*[-−–]/;
const presetAmounts = ['5', '10', '20', '50', '100'].map((value) => ({ value, label: value }));

interface Props {
  initialMemberId?: string;
  onSaved: () => void;
  onCancel: () => void;
}

export function AwardSheet({ initialMemberId = '', onSaved, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const commit = useCommit();
  const showToast = useToast();
  const createId = useNewId();
  const names = useMemberNames();
  const { control, handleSubmit, setValue, formState } = useSchemaForm(awardForm, {
    memberId: initialMemberId,
    direction: 'award',
    amount: '10',
    reason: '',
  });
  const recipient = useController({ control, name: 'memberId' });
  const [direction, amountText] = useWatch({ control, name: ['direction', 'amount'] });

  const saveAward = handleSubmit(({ memberId, amount, reason }) => {
    const signedAmount = direction === 'deduct' ? -amount : amount;
    const result = commit(
      createRow('pointsEntry', createId(), { memberId, reason, amount: signedAmount }),
    );
    if (result.status === 'refused') return;
    // The ledger clamps a deduction to the month's total, so report the amount that it wrote.
    const count = Math.abs(writesOf(result.writes, 'pointsEntry')[0]?.row?.amount ?? 0);
    showToast(
      t(`points.form.${direction}.saved`, {
        count,
        points: format.number(count),
        name: names.short(memberId),
      }),
    );
    onSaved();
  });

  function applyTypedSign(text: string): void {
    if (!LEADING_MINUS.test(text)) return;
    setValue('direction', 'deduct');
    setValue('amount', text.replace(LEADING_MINUS, ''), { shouldValidate: formState.isSubmitted });
  }

  return (
    <Sheet
      open
      onClose={onCancel}
      isDirty={formState.isDirty}
      title={t(`points.form.${direction}.title`)}
      footer={
        <Button
          variant={direction === 'deduct' ? 'destructive' : undefined}
          label={t(`points.form.${direction}.title`)}
          onPress={() => saveAward()}
        />
      }
    >
      <Segmented
        label={t('points.form.direction')}
        options={awardForm.shape.direction.options.map((value) => ({
          value,
          label: t(`points.form.${value}.label`),
        }))}
        value={direction}
        onChange={(value) => setValue('direction', value)}
      />
      <RecipientField
        value={recipient.field.value}
        onChange={recipient.field.onChange}
        error={recipient.fieldState.error?.message}
      />
      <Stack gap={4}>
        <FormTextField
          control={control}
          name="amount"
          label={t('points.form.amount')}
          hint={direction === 'deduct' ? t('points.form.deductHint') : undefined}
          inputMode="numeric"
          autoComplete="off"
          selectTextOnFocus
          onChangeText={applyTypedSign}
        />
        <ChoiceChips
          label={t('points.form.presets')}
          options={presetAmounts}
          value={amountText}
          onChange={(value) => setValue('amount', value, { shouldValidate: true })}
        />
      </Stack>
      <FormTextField
        control={control}
        name="reason"
        label={t('points.form.reason')}
        placeholder={t(`points.form.${direction}.placeholder`)}
        hint={t('points.form.reasonHint')}
        limit={limits.note}
        multiline
      />
    </Sheet>
  );
}
