import { z } from 'zod';
import { type ClientRequest, requestStatuses } from '../entities/clientRequest';
import { day, id, instant, type Language, requiredText } from '../entities/fields';
import type { Group } from '../entities/group';
import type { Member } from '../entities/member';
import type { Shift } from '../entities/shift';
import { type Task, taskSettings, taskStatuses } from '../entities/task';
import type { Calendar } from '../entities/workspace';
import { limits } from '../limits';
import type { Instant } from '../time/instants';

const voiceChoice = z.object({
  id,
  label: z.string(),
  /** Times that follow from this choice: "a day later" differs from one task to the next. */
  fields: z.partialRecord(z.enum(['deadline', 'dueAt', 'startAt', 'endAt']), instant).optional(),
});
export type VoiceChoice = z.infer<typeof voiceChoice>;

/** `fields` holds only what was said. A field named in `choices` or `missing` is not in it. */
interface Proposal<Type, Fields> {
  type: Type;
  fields: Partial<Fields>;
  choices?: { [Name in keyof Fields]?: VoiceChoice[] };
  missing?: (keyof Fields)[];
}

type ProposalSchema<Type, Shape extends z.ZodRawShape> = z.ZodType<
  Proposal<Type, z.infer<z.ZodObject<Shape>>>
> &
  z.core.$ZodTypeDiscriminable;

function proposal<const Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  shape: Shape,
): ProposalSchema<Type, Shape> {
  const name = z.enum(Object.keys(shape));
  const schema: z.ZodType = z.object({
    type: z.literal(type),
    fields: z.object(shape).partial(),
    choices: z.partialRecord(name, z.array(voiceChoice).min(2)).optional(),
    missing: z.array(name).optional(),
  });
  return schema as ProposalSchema<Type, Shape>;
}

// Unwrapped from their defaults, which would turn what was not said into a change.
const task = {
  title: taskSettings.shape.title,
  assigneeId: id,
  groupId: id,
  deadline: instant,
  priority: taskSettings.shape.priority.unwrap(),
  repeatRule: taskSettings.shape.repeatRule.unwrap(),
  repeatEvery: taskSettings.shape.repeatEvery.unwrap(),
  repeatDays: taskSettings.shape.repeatDays.unwrap(),
  photoRequired: z.boolean(),
  bonusPoints: taskSettings.shape.bonusPoints.unwrap(),
};
const request = {
  clientName: requiredText(limits.clientName),
  clientPhone: requiredText(limits.clientPhone),
  description: requiredText(limits.requestDescription),
  dueAt: instant,
};
const shift = { memberId: id, startAt: instant, endAt: instant };
const groupName = requiredText(limits.groupName);

export const voiceAction = z.discriminatedUnion('type', [
  proposal('task.create', task),
  proposal('task.update', { taskId: id, ...task, assigneeId: id.nullable() }),
  proposal('task.postpone', { taskId: id, deadline: instant }),
  proposal('task.status', { taskId: id, status: z.enum(taskStatuses) }),
  proposal('request.create', request),
  proposal('request.update', { requestId: id, ...request, status: z.enum(requestStatuses) }),
  // `day` is set only if a day was said without a start time.
  proposal('shift.create', { ...shift, day }),
  proposal('shift.update', { shiftId: id, ...shift }),
  proposal('shift.delete', { shiftId: id }),
  // Here `memberId` is the colleague suggested as cover.
  proposal('shift.swap', { shiftId: id, memberId: id }),
  proposal('shift.decline', { shiftId: id }),
  proposal('group.create', { name: groupName, memberIds: z.array(id) }),
  proposal('group.rename', { groupId: id, name: groupName }),
  proposal('group.delete', { groupId: id }),
  proposal('group.addMember', { groupId: id, memberId: id }),
  proposal('group.removeMember', { groupId: id, memberId: id }),
]);
export type VoiceAction = z.infer<typeof voiceAction>;
export type VoiceActionType = VoiceAction['type'];
export type VoiceActionOf<Type extends VoiceActionType> = Extract<VoiceAction, { type: Type }>;

/** All that a parser knows. The lists hold only what the speaker may see. */
export interface CommandContext {
  speakerId: string;
  language: Language;
  spokenAt: Instant;
  calendar: Calendar;
  /** Active members. */
  members: readonly Pick<Member, 'id' | 'displayName'>[];
  groups: readonly Pick<Group, 'id' | 'name' | 'memberIds'>[];
  /** Open tasks. */
  tasks: readonly Pick<Task, 'id' | 'title' | 'assigneeId' | 'deadline'>[];
  /** Open requests. */
  requests: readonly Pick<ClientRequest, 'id' | 'clientName' | 'description' | 'dueAt'>[];
  /** Shifts that have not ended. */
  shifts: readonly Pick<Shift, 'id' | 'memberId' | 'startAt' | 'endAt'>[];
}

export interface CommandParser {
  /** The actions that a transcript asks for, in order, or none if it is not understood. */
  parse(transcript: string, context: CommandContext): Promise<VoiceAction[]>;
}
