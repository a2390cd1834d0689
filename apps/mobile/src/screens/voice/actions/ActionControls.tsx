import {
  type ActionField,
  type ActionFields,
  type ActionRef,
  buildConfirmStep,
  buildResolveStep,
  getQuestionFields,
  type UnlabelledAction,
  type VoiceActionType,
} from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import { Button, Row, SwitchRow } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { haptics } from '@/platform/haptics';
import type { ActionTarget } from './actionTarget';
import { ActionWarnings } from './ActionWarnings';
import { FieldQuestions } from './FieldQuestions';
import { useActionForm } from './useActionForm';
import { useActionPlan } from './useActionPlan';

const destructiveTypes: VoiceActionType[] = ['shift.delete', 'shift.decline', 'group.delete'];
const undoableTypes: VoiceActionType[] = [
  ...destructiveTypes,
  'task.postpone',
  'task.status',
  'request.update',
];

/** The fields that Edit opens on the card. A swap can always suggest a colleague as cover. */
const getInlineFields = ({ type, fields }: UnlabelledAction): ActionField[] =>
  type === 'shift.swap' ? ['shiftId', 'memberId'] : (Object.keys(fields) as ActionField[]);

interface Props {
  action: UnlabelledAction;
  actionRef: ActionRef;
  target: ActionTarget;
  onAnswer: (answers: ActionFields) => void;
}

/** The questions, warnings and buttons of an action that is still proposed. */
export function ActionControls({ action, actionRef, target, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const commit = useCommit();
  const { steps, refusal, linkedTasks } = useActionPlan(action);
  const { openForm, formSheet } = useActionForm(action, actionRef, target);
  const [isEditingInline, setIsEditingInline] = useState(false);
  const [includesLinkedTasks, setIncludesLinkedTasks] = useState(false);
  const questionFields = getQuestionFields(action);
  const inlineFields = getInlineFields(action).filter((name) => !questionFields.includes(name));
  const showsEditButton = !isEditingInline && (!!openForm || inlineFields.length > 0);

  function confirmAction(): void {
    if (!steps) return;
    const linkedSteps = linkedTasks && includesLinkedTasks ? linkedTasks.steps : [];
    const confirmStep = buildConfirmStep(actionRef, action.type, steps);
    const result = commit([...steps, ...linkedSteps, confirmStep], {
      done: t(`voice.done.${action.type}`),
      undoable: undoableTypes.includes(action.type),
    });
    if (result.status === 'applied') haptics.success();
  }

  return (
    <>
      <FieldQuestions
        fieldNames={isEditingInline ? [...questionFields, ...inlineFields] : questionFields}
        action={action}
        target={target}
        onAnswer={onAnswer}
      />
      {linkedTasks && (
        <SwitchRow
          title={t(`voice.linkedTasks.${linkedTasks.kind}`, { count: linkedTasks.taskCount })}
          value={includesLinkedTasks}
          onChange={setIncludesLinkedTasks}
        />
      )}
      <ActionWarnings action={action} target={target} refusal={refusal} />
      <Row wrap>
        <Button
          grow
          size="small"
          variant="secondary"
          label={t('common.cancel')}
          onPress={() => commit(buildResolveStep(actionRef, refusal ? 'failed' : 'cancelled'))}
        />
        {showsEditButton && (
          <Button
            grow
            size="small"
            variant="secondary"
            label={t('common.edit')}
            onPress={openForm ?? (() => setIsEditingInline(true))}
          />
        )}
        <Button
          grow
          size="small"
          variant={destructiveTypes.includes(action.type) ? 'destructive' : 'primary'}
          label={t('common.confirm')}
          disabled={!steps}
          onPress={confirmAction}
        />
      </Row>
      {formSheet}
    </>
  );
}
