import { z } from 'zod';
import { activityRow, commentFields } from './activity';
import { checklistItemFields, checklistItemRow } from './checklistItem';
import { requestFields, requestIntents, requestRow } from './clientRequest';
import { dayOffFields, dayOffIntents, dayOffRow } from './dayOff';
import { groupFields, groupIntents, groupRow } from './group';
import { inviteRow } from './invite';
import { memberFields, memberRow } from './member';
import { noticeFields, noticeRow } from './notice';
import {
  awardFields,
  bonusRuleFields,
  bonusRuleRow,
  monthTotalRow,
  pointsEntryRow,
} from './points';
import { proofPhotoRow, verificationRow } from './proof';
import { shiftFields, shiftIntents, shiftRow } from './shift';
import { taskFields, taskIntents, taskRow } from './task';
import { templateFields, templateRow } from './template';
import { voiceCommandFields, voiceCommandIntents, voiceCommandRow } from './voiceCommand';
import { workspaceFields, workspaceRow } from './workspace';

const none = z.object({});

/**
 * Everything that syncs. `row` is what devices receive, `fields` what an edit may set (the later
 * edit wins), and `intents` what an edit may ask a rule to do (checked on arrival).
 */
export const entities = {
  workspace: { row: workspaceRow, fields: workspaceFields, intents: none },
  member: { row: memberRow, fields: memberFields, intents: none },
  invite: { row: inviteRow, fields: none, intents: none },
  group: { row: groupRow, fields: groupFields, intents: groupIntents },
  bonusRule: { row: bonusRuleRow, fields: bonusRuleFields, intents: none },
  clientRequest: { row: requestRow, fields: requestFields, intents: requestIntents },
  task: { row: taskRow, fields: taskFields, intents: taskIntents },
  checklistItem: { row: checklistItemRow, fields: checklistItemFields, intents: none },
  activity: { row: activityRow, fields: commentFields, intents: none },
  verification: { row: verificationRow, fields: none, intents: none },
  proofPhoto: { row: proofPhotoRow, fields: none, intents: none },
  template: { row: templateRow, fields: templateFields, intents: none },
  shift: { row: shiftRow, fields: shiftFields, intents: shiftIntents },
  dayOff: { row: dayOffRow, fields: dayOffFields, intents: dayOffIntents },
  pointsEntry: { row: pointsEntryRow, fields: awardFields, intents: none },
  monthTotal: { row: monthTotalRow, fields: none, intents: none },
  notice: { row: noticeRow, fields: noticeFields, intents: none },
  voiceCommand: { row: voiceCommandRow, fields: voiceCommandFields, intents: voiceCommandIntents },
};

type Schemas = typeof entities;
export type Entity = keyof Schemas;
export const entityNames = Object.keys(entities) as Entity[];

export const isPlainField = (entity: Entity, field: string): boolean =>
  Object.hasOwn(entities[entity].fields.shape, field);

type RowTypes = { [E in Entity]: z.output<Schemas[E]['row']> };
export type Row<E extends Entity = Entity> = RowTypes[E];

/** A row as a rule writes it: defaults, the workspace and the times are filled in for it. */
export type NewRow<E extends Entity> = Omit<
  z.input<Schemas[E]['row']>,
  'workspaceId' | 'createdAt' | 'updatedAt'
> & { createdAt?: string };

type Values<Shape> = { [Field in keyof Shape]?: z.output<Shape[Field]> };

/** Everything that edits may say about one row. */
export type Input<E extends Entity> = Values<Schemas[E]['fields']['shape']> &
  Values<Schemas[E]['intents']['shape']> & { created?: true; deleted?: true };
