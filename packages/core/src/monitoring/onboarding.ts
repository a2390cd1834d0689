import { may } from '../access/roles';
import type { Member } from '../entities/member';
import type { Snapshot } from '../rows/snapshot';
import { windowAt } from '../rows/window';
import type { Instant } from '../time/instants';

export type OnboardingStep = 'invite' | 'task' | 'shift';

/**
 * Returns the setup steps that the owner of a new workspace has not done. A workspace older than
 * the sync window has none, because the rows that prove a step was done may have been pruned.
 */
export function getPendingOnboardingSteps(
  rows: Snapshot,
  member: Member,
  now: Instant,
): OnboardingStep[] {
  const workspace = rows.get('workspace', member.workspaceId);
  const isNew = workspace !== undefined && workspace.createdAt >= windowAt(now).closedSince;
  if (!isNew || !may(member, 'workspace.manage')) return [];

  const steps: OnboardingStep[] = [];
  if (rows.all('member').length === 1 && rows.all('invite').length === 0) steps.push('invite');
  if (rows.all('task').length === 0 && rows.all('template').length === 0) steps.push('task');
  if (rows.all('shift').length === 0) steps.push('shift');
  return steps;
}
