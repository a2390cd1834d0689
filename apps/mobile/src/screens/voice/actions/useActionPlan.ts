import {
  buildActionSteps,
  getLinkedTaskChange,
  isActionComplete,
  type LinkedTaskChange,
  type RefusalError,
  type Step,
  transact,
  type UnlabelledAction,
} from '@crewlark/core';
import { useNewId, useReplica, useRows } from '@/store';

interface ActionPlan {
  /** Undefined while the action is incomplete or would be refused. */
  steps?: Step[];
  refusal?: RefusalError;
  linkedTasks?: LinkedTaskChange;
}

/** Previews `action` against the current rows, and again whenever they change. */
export function useActionPlan(action: UnlabelledAction): ActionPlan {
  const { editor } = useReplica();
  const newId = useNewId();
  const rows = useRows((allRows) => allRows);
  if (!isActionComplete(action)) return {};

  const plan = transact(rows, { ...editor.context(), causeId: newId() }, (tx) => ({
    steps: buildActionSteps(tx, action, newId),
    linkedTasks: getLinkedTaskChange(tx, action),
  }));
  if (plan.status === 'refused') return { refusal: plan.error };
  const preview = editor.preview(plan.value.steps);
  return preview.status === 'refused' ? { refusal: preview.error } : plan.value;
}
