import type { VoiceAction } from '@crewlark/core';
import { clientsIn, workIn } from '../../names/work';
import type { Scene } from '../../proposals/scene';
import type { Phrase } from '../../text/phrase';
import { trimAside } from '../freeText';
import { findUnexplainedWords, isImperative, isUnrequestedEdit } from '../remarks';
import { readShiftChange } from './change';
import { readNewShift } from './create';

/** Whether a shift already has every value that `action` would set. */
function isRestatement(action: VoiceAction, { shifts }: Scene): boolean {
  if (action.type !== 'shift.create' && action.type !== 'shift.update') return false;
  if (action.choices ?? action.missing) return false;
  return shifts.some(({ id, ...shift }) => {
    const current: Record<string, unknown> = { shiftId: id, ...shift };
    return Object.entries(action.fields).every(([name, value]) => current[name] === value);
  });
}

/** Reads a new or changed shift, unless `clause` is about a task or a client. */
export function readShift(clause: Phrase, scene: Scene): VoiceAction[] {
  const changes = clause.has('newShift') ? [] : readShiftChange(clause, scene);
  const isAboutExisting = changes.length > 0 || clause.has('existingShift');
  const actions = isAboutExisting ? changes : readNewShift(clause, scene);
  if (actions.length === 0) return [];
  const isPast = clause.has('pastTime') && !clause.has('commandVerb');
  if (isPast || isUnrequestedEdit(clause)) return [];
  const changesNothing = actions.every((action) => isRestatement(action, scene));
  if (changesNothing && !isImperative(clause)) return [];

  const clients = clientsIn(clause, scene.directory('clients'));
  const others = [
    ...workIn(clause, scene.directory('tasks')),
    ...clients.filter(({ span }) => !span.inside.first('member')),
  ];
  // A shift noun inside a longer title, as in "print the rota", refers to the task.
  const titles = others.map(({ span }) => span).filter(({ inside }) => inside.length > 1);
  const saysShift = clause.cut(...titles).has('shiftNoun');
  if (saysShift) return actions;
  if (findUnexplainedWords(clause, 'member').length > 0) return [];
  // "I have to leave at five" names no member, day or shift.
  if (!clause.first('member') && !clause.all('when').some(({ day }) => day)) return [];
  // Without a shift noun, the date may have few other words beside it. This rejects
  // "play the news from 9 to 10".
  const dated = clause.split(({ pause }) => pause).filter((piece) => piece.first('when'));
  const maxFreeWords = (clause.first('member') ?? clause.has('coverWanted')) ? 2 : 0;
  const isPlain = dated.some((piece) => trimAside(piece).freeWords.length <= maxFreeWords);
  return isPlain && others.length === 0 && !clause.has('surelyTask') ? actions : [];
}
