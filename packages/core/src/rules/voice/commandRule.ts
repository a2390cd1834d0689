import { refuse } from '../../changes/refusal';
import { editRow, type Step } from '../../changes/steps';
import type { Transaction } from '../../changes/transaction';
import type { ProposedAction } from '../../contract/voice';
import type { VoiceCommand, VoiceStatus } from '../../entities/voiceCommand';
import type { VoiceAction, VoiceActionType } from '../../voice/actions';
import { isActionAllowed } from '../../voice/permissions';
import { getActionEntity, type StoredAction, toStoredAction } from '../../voice/storedActions';
import type { Rule } from '../rule';

/** Identifies one action of a stored command. */
export interface ActionRef {
  commandId: string;
  index: number;
}

const statusPrecedence: VoiceStatus[] = ['confirmed', 'proposed', 'failed', 'cancelled'];

/** A command without actions was not understood, so it has failed. */
const getCommandStatus = (actions: StoredAction[]): VoiceStatus =>
  statusPrecedence.find((status) => actions.some((action) => action.status === status)) ?? 'failed';

/** Stores the actor's parsed command, and returns its actions with `allowed` set. */
export function storeCommand(
  tx: Transaction,
  { id, transcript, actions }: { id: string; transcript: string; actions: VoiceAction[] },
): ProposedAction[] {
  const proposedActions = actions.map((action) => ({
    ...action,
    allowed: isActionAllowed(tx, tx.actor, action),
  }));
  const storedActions = proposedActions.map(toStoredAction);
  tx.insert('voiceCommand', {
    id,
    transcript,
    memberId: tx.actor.id,
    actions: storedActions,
    status: getCommandStatus(storedActions),
  });
  return proposedActions;
}

export const buildResolveStep = (
  { commandId, index }: ActionRef,
  status: Exclude<VoiceStatus, 'proposed'>,
  rowId?: string,
): Step => editRow('voiceCommand', commandId, { resolveAction: { index, status, rowId } });

/** Commit this step in the same change as `actionSteps`, so that they apply only once. */
export function buildConfirmStep(
  actionRef: ActionRef,
  type: VoiceActionType,
  actionSteps: readonly Step[],
): Step {
  const mainStep = actionSteps.find(({ entity }) => entity === getActionEntity(type));
  return buildResolveStep(actionRef, 'confirmed', mainStep?.id);
}

/** The steps that cancel every action of the command that is still proposed. */
export const buildCancelSteps = ({ id, actions }: VoiceCommand): Step[] =>
  actions.flatMap(({ status }, index) =>
    status === 'proposed' ? buildResolveStep({ commandId: id, index }, 'cancelled') : [],
  );

export const voiceCommandRule: Rule<'voiceCommand'> = {
  update(tx, command, step) {
    if (command.memberId !== tx.actor.id) refuse('gone');
    tx.merge(step);
    if (!step.set.resolveAction) return;

    const { index, ...resolution } = step.set.resolveAction;
    const target = command.actions[index] ?? refuse('gone');
    if (target.status !== 'proposed') refuse('action_resolved');
    const actions = command.actions.map((action) =>
      action === target ? { ...action, ...resolution } : action,
    );
    tx.update('voiceCommand', command.id, { actions, status: getCommandStatus(actions) });
  },
};
