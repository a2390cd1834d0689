import type { ProposedAction } from '../contract/voice';
import type { VoiceStatus } from '../entities/voiceCommand';
import {
  type VoiceAction,
  voiceAction,
  type VoiceActionOf,
  type VoiceActionType,
  type VoiceChoice,
} from './actions';

type KeyOfUnion<Union> = Union extends unknown ? keyof Union : never;
type ValueOfUnion<Union, Key> = Union extends unknown ? Union[Key & keyof Union] : never;

export type ActionField = KeyOfUnion<VoiceAction['fields']>;

/** The fields of all action types in one object type. */
export type ActionFields = { [Name in ActionField]?: ValueOfUnion<VoiceAction['fields'], Name> };

/** A voice action whose choices have no labels. The app reads names from the current rows. */
export type UnlabelledAction = {
  [Type in VoiceActionType]: Pick<VoiceActionOf<Type>, 'type' | 'fields'>;
}[VoiceActionType] & {
  choices?: Partial<Record<ActionField, Omit<VoiceChoice, 'label'>[]>>;
  missing?: ActionField[];
};

/** One element of `voiceCommand.actions`. */
export type StoredAction = UnlabelledAction & {
  allowed: boolean;
  status: VoiceStatus;
  /** The row that the action created or changed. Set on confirmation. */
  rowId?: string;
};

/** The entity that an action of `type` creates or changes. */
export function getActionEntity(
  type: VoiceActionType,
): 'task' | 'clientRequest' | 'shift' | 'group' {
  if (type.startsWith('task.')) return 'task';
  if (type.startsWith('request.')) return 'clientRequest';
  return type.startsWith('shift.') ? 'shift' : 'group';
}

/** Drops the choice labels, because a stored label would outlive the account that it names. */
export function toStoredAction({ choices, ...action }: ProposedAction): StoredAction {
  const unlabelledChoices = Object.entries<VoiceChoice[]>(choices ?? {}).map(([name, options]) => [
    name,
    options.map(({ label, ...option }) => option),
  ]);
  return {
    ...action,
    ...(choices && { choices: Object.fromEntries(unlabelledChoices) }),
    status: action.allowed ? 'proposed' : 'failed',
  };
}

/** The fields that the speaker has to supply: the ambiguous ones, then the missing ones. */
export const getQuestionFields = ({ choices, missing }: UnlabelledAction): ActionField[] => [
  ...(Object.keys(choices ?? {}) as ActionField[]),
  ...(missing ?? []),
];

/** Merges `answers` into `action.fields`, together with the times that a selected choice implies. */
export function applyAnswers<Action extends UnlabelledAction>(
  action: Action,
  answers: ActionFields,
): Action {
  const fields: ActionFields = { ...action.fields };
  for (const name of getQuestionFields(action)) {
    const selected = action.choices?.[name]?.find(({ id }) => id === answers[name]);
    Object.assign(fields, selected?.fields);
  }
  return { ...action, fields: { ...fields, ...answers } };
}

/** True if every question is answered and every field is valid. */
export function isActionComplete(action: UnlabelledAction): boolean {
  const fields: ActionFields = action.fields;
  return (
    getQuestionFields(action).every((name) => fields[name] !== undefined) &&
    voiceAction.safeParse({ type: action.type, fields }).success
  );
}
