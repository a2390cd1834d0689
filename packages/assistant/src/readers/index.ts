import type { VoiceAction } from '@crewlark/core';
import type { Scene } from '../proposals/scene';
import type { Phrase } from '../text/phrase';
import { readGroupChange, readNewGroup } from './groups';
import { readRequestChange } from './requests/change';
import { readNewClientRequest, readReportedRequest, readStatedRequest } from './requests/create';
import { readShift } from './shifts';
import { readTaskChange, readUnnamedTaskChange } from './tasks/change';
import { readDelegatedTask } from './tasks/delegated';
import { readImpliedTask } from './tasks/implied';
import { readStatedTask } from './tasks/stated';

/** The plainest ways of asking come first, since a new title may hold any other command's words. */
const readers: ((clause: Phrase, scene: Scene) => VoiceAction[])[] = [
  readStatedTask,
  readStatedRequest,
  readNewGroup,
  readDelegatedTask,
  readGroupChange,
  readShift,
  readRequestChange,
  readNewClientRequest,
  readTaskChange,
  readUnnamedTaskChange,
  readReportedRequest,
  readImpliedTask,
];

/** The actions of the first reader that finds any. */
export function readClause(clause: Phrase, scene: Scene): VoiceAction[] {
  for (const read of readers) {
    const actions = read(clause, scene);
    if (actions.length > 0) return actions;
  }
  return [];
}
