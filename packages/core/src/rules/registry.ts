import type { TimedStep } from '../changes/readSteps';
import { refuse } from '../changes/refusal';
import type { Transaction } from '../changes/transaction';
import type { Entity, Row } from '../entities/registry';
import { groupRule } from './people/groupRule';
import { memberRule } from './people/memberRule';
import { workspaceRule } from './people/workspaceRule';
import { awardRule } from './points/awardRule';
import { requestRule } from './requests/requestRule';
import type { Rule } from './rule';
import { dayOffRule } from './shifts/dayOffRule';
import { shiftRule } from './shifts/shiftRule';
import { checklistRule } from './tasks/checklistRule';
import { commentRule } from './tasks/commentRule';
import { taskRule } from './tasks/taskRule';
import { voiceCommandRule } from './voice/commandRule';

function updateOwnNotice(tx: Transaction, notice: Row<'notice'>, step: TimedStep<'notice'>): void {
  if (notice.memberId !== tx.actor.id) refuse('gone');
  tx.merge(step);
}

export const rules: { [E in Entity]: Rule<E> } = {
  workspace: workspaceRule,
  member: memberRule,
  invite: { needs: 'people.manage', remove: (tx, invite) => tx.remove('invite', invite.id) },
  group: groupRule,
  bonusRule: { needs: 'bonusRule.manage', update: (tx, _, step) => tx.merge(step) },
  clientRequest: requestRule,
  task: taskRule,
  checklistItem: checklistRule,
  activity: commentRule,
  verification: {},
  proofPhoto: {},
  template: {
    needs: 'template.manage',
    create: (tx, step) => tx.create(step),
    update: (tx, _, step) => tx.merge(step),
    remove: (tx, template) => tx.remove('template', template.id),
  },
  shift: shiftRule,
  dayOff: dayOffRule,
  pointsEntry: awardRule,
  monthTotal: {},
  notice: { update: updateOwnNotice },
  voiceCommand: voiceCommandRule,
};
