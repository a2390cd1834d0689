import { z } from 'zod';
import { limits } from '../limits';
import { isTimeZone } from '../time/zoneData';
import { baseRow, flag, id, requiredText, weekday } from './fields';

export const workspaceFields = z.object({
  name: requiredText(limits.workspaceName),
  timezone: requiredText(64).refine(isTimeZone, 'Not a known time zone'),
  weekStartsOn: weekday.default(1),
  autoApprove: flag,
  shareRota: flag,
  /** The owner's member id. */
  ownerId: id,
});

export const workspaceRow = baseRow.extend(workspaceFields.shape);
export type Workspace = z.infer<typeof workspaceRow>;

/** What decides where a workspace's days and weeks begin. */
export type Calendar = Pick<Workspace, 'timezone' | 'weekStartsOn'>;
