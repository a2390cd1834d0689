import { type BonusRule, bonusRuleFields, changedFields, editRow, limits } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useCommit } from '@/components/changes/useCommit';
import { Banner, Button, Sheet, Stack, Stepper } from '@/components/ui';
import { useFormat, useSchemaForm, useTranslation } from '@/i18n';

const EXAMPLE_TASK_POINTS = 10;
const ruleSchema = bonusRuleFields.omit({ name: true });

const steppers = [
  { name: 'pointsOnTime', max: limits.bonusPoints, step: 1 },
  { name: 'pointsLatePenalty', max: limits.bonusPoints, step: 1 },
  { name: 'monthlyTarget', max: limits.monthlyTarget, step: 10 },
] as const;

interface Props {
  rule: BonusRule;
  onClose: () => void;
}

export function BonusRuleSheet({ rule, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const commit = useCommit();
  const [initialValues] = useState(() => ruleSchema.parse(rule));
  const { control, handleSubmit, formState } = useSchemaForm(ruleSchema, initialValues);
  const { pointsOnTime = 0, pointsLatePenalty = 0 } = useWatch({ control });

  const saveRule = handleSubmit((values) => {
    const step = editRow('bonusRule', rule.id, changedFields(initialValues, values));
    if (commit(step, { done: t('points.rule.saved') }).status === 'applied') onClose();
  });

  return (
    <Sheet
      open
      onClose={onClose}
      isDirty={formState.isDirty}
      title={t('points.rule.title')}
      subtitle={t('points.rule.appliesFromNow')}
      footer={<Button label={t('common.save')} onPress={() => saveRule()} />}
    >
      <Stack gap={0}>
        {steppers.map(({ name, ...range }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field: { value = 0, onChange } }) => (
              <Stepper
                {...range}
                title={t(`points.rule.${name}`)}
                subtitle={t(`points.rule.${name}Hint`)}
                value={value}
                onChange={onChange}
              />
            )}
          />
        ))}
      </Stack>
      <Banner
        tone="violet"
        icon="star"
        title={t('points.rule.exampleTitle', { points: EXAMPLE_TASK_POINTS })}
        message={t('points.rule.example', {
          onTime: format.signed(EXAMPLE_TASK_POINTS + pointsOnTime),
          late: format.signed(EXAMPLE_TASK_POINTS - pointsLatePenalty),
        })}
      />
    </Sheet>
  );
}
