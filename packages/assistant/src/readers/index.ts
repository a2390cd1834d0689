import type { VoiceAction } from '@crewlark/core';
import { clientsIn, workIn } from '../names/work';
import type { Scene } from '../proposals/scene';
import type { Phrase } from '../text/phrase';
import { readGroupChange, readNewGroup } from './groups';
import { readReportedRequest, readStatedRequest } from './newRequest';
import { readNewShift } from './newShift';
import { readBareTask, readDelegation, readStatedTask } from './newTask';
import { readRequestChange } from './requestChange';
import { readShiftChange } from './shiftChange';
import { readTaskChange, readUnnamedTaskChange } from './taskChange';

type Reader = (clause: Phrase, scene: Scene) => VoiceAction[];

/** People and hours make a shift, unless the clause is about a task or a client instead. */
function readShift(clause: Phrase, scene: Scene): VoiceAction[] {
  const changes = clause.has('newShift') ? [] : readShiftChange(clause, scene);
  const actions =
    changes.length > 0 || clause.has('existingShift') ? changes : readNewShift(clause, scene);
  if (actions.length === 0) return [];
  const others = [
    ...workIn(clause, scene.directory('tasks')),
    ...clientsIn(clause, scene.directory('clients')).filter(
      ({ span }) => !span.inside.first('member'),
    ),
  ];
  const rest = clause.cut(...others.map(({ span }) => span));
  return rest.has('shiftNoun') || (others.length === 0 && !clause.has('surelyTask')) ? actions : [];
}

/** The plainest ways of asking come first, since a new title may hold any other command's words. */
const readers: Reader[] = [
  readStatedTask,
  readStatedRequest,
  readNewGroup,
  readDelegation,
  readGroupChange,
  readShift,
  readRequestChange,
  readTaskChange,
  readUnnamedTaskChange,
  readReportedRequest,
  readBareTask,
];

/** The actions of the first reader that finds any. */
export function readClause(clause: Phrase, scene: Scene): VoiceAction[] {
  for (const read of readers) {
    const actions = read(clause, scene);
    if (actions.length > 0) return actions;
  }
  return [];
}
