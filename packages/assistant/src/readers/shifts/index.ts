import type { VoiceAction } from '@crewlark/core';
import { clientsIn, workIn } from '../../names/work';
import type { Scene } from '../../proposals/scene';
import type { Phrase } from '../../text/phrase';
import { trimAside } from '../freeText';
import { readShiftChange } from './change';
import { readNewShift } from './create';

/** People and hours make a shift, unless the clause is about a task or a client instead. */
export function readShift(clause: Phrase, scene: Scene): VoiceAction[] {
  const changes = clause.has('newShift') ? [] : readShiftChange(clause, scene);
  const isAboutExisting = changes.length > 0 || clause.has('existingShift');
  const actions = isAboutExisting ? changes : readNewShift(clause, scene);
  if (actions.length === 0) return [];

  const clients = clientsIn(clause, scene.directory('clients'));
  const others = [
    ...workIn(clause, scene.directory('tasks')),
    ...clients.filter(({ span }) => !span.inside.first('member')),
  ];
  // A shift noun inside a longer title, as in "print the rota", refers to the task.
  const titles = others.map(({ span }) => span).filter(({ inside }) => inside.length > 1);
  const saysShift = clause.cut(...titles).has('shiftNoun');
  if (saysShift) return actions;
  // Without the word, it takes a date with little else beside it: "play the news from 9 to 10".
  const dated = clause.split(({ pause }) => pause).filter((piece) => piece.first('when'));
  const allowed = (clause.first('member') ?? clause.has('coverWanted')) ? 2 : 0;
  const isPlain = dated.some((piece) => trimAside(piece).freeWords.length <= allowed);
  return isPlain && others.length === 0 && !clause.has('surelyTask') ? actions : [];
}
