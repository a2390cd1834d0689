import { refuse } from '../changes/refusal';
import type { Transaction } from '../changes/transaction';
import type { Role } from '../entities/member';

const owner: Role[] = ['owner'];
const managers: Role[] = ['owner', 'manager'];

/** What a role alone allows. Forms, sync and voice all ask here. */
const rolesThatMay = {
  'workspace.manage': owner,
  'people.manage': owner,
  'bonusRule.manage': owner,
  'proof.reviewOwn': owner,
  'points.awardSelf': owner,
  'workspace.seeAll': managers,
  'request.manage': managers,
  'task.manage': managers,
  'template.manage': managers,
  'shift.manage': managers,
  'group.manage': managers,
  'proof.review': managers,
  'points.award': managers,
  'report.view': managers,
};

export type Permission = keyof typeof rolesThatMay;

export const may = (member: { role: Role }, permission: Permission): boolean =>
  rolesThatMay[permission].includes(member.role);

export function demand(tx: Transaction, permission: Permission): void {
  if (!may(tx.actor, permission)) refuse('role');
}
