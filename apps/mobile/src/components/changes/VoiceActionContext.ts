import { type ActionRef, buildConfirmStep, type Rows, type Step } from '@crewlark/core';
import { createContext } from 'react';

/** Set around a form that edits a voice action. The form's first commit also confirms the action. */
export const VoiceActionContext = createContext<ActionRef | undefined>(undefined);

/** Empty once the action is resolved, so "Save and add another" continues as an ordinary form. */
export function getConfirmationSteps(
  rows: Rows,
  actionRef: ActionRef | undefined,
  formSteps: readonly Step[],
): Step[] {
  if (!actionRef) return [];
  const action = rows.get('voiceCommand', actionRef.commandId)?.actions[actionRef.index];
  return action?.status === 'proposed' ? [buildConfirmStep(actionRef, action.type, formSteps)] : [];
}
