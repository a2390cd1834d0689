import type { VoiceAction } from '@crewlark/core';
import { saysAnything } from '../../proposals/propose';
import type { Scene } from '../../proposals/scene';
import type { Phrase } from '../../text/phrase';
import { assigneesIn } from '../assignees';
import { ownWords } from '../freeText';
import { proposeTasks, takeAssignees, takeDetails } from './draft';
import { findTitleByVerb } from './titles';

/** "Mop the hall, Tom, by five": work that no set phrase asks for needs two other signs of a task. */
export function readImpliedTask(clause: Phrase, scene: Scene): VoiceAction[] {
  const { details, rest } = takeDetails(clause, scene);
  const opening = rest.trimStart('preamble');
  const label = opening.find('taskNoun', 'start');
  const { assignees, rest: body } = takeAssignees(label?.after ?? opening, scene);
  const title =
    findTitleByVerb(body) ?? (label && !body.has('statement') ? ownWords(body) : undefined);
  const isWorkMention = title && title.slice(1).cut(...title.spansOf('member')).hasFreeWord;
  if (!title || !isWorkMention || title.startsWith('notWork') || body.has('negation')) return [];
  if (title.has('privateLife')) return [];
  if (title.find('statement')?.before.has('subordinator') === false) return [];

  const others = body.with(
    body.tokens.filter((token) => token.meaning?.member && !title.tokens.includes(token)),
  );
  const doers = assignees.length > 0 ? assignees : assigneesIn(others.slice(-1), scene);
  const { deadline, ...settings } = details;
  const isForOthers =
    doers.length > 0 && (rest.first('member') ?? (rest.first('group') && !rest.has('offTopic')));
  const isLikely =
    rest.has('taskNoun') || (deadline && (body.has('needsDoing') || saysAnything(settings)));
  return isForOthers || (isLikely && !body.has('offTopic'))
    ? proposeTasks(title, details, doers)
    : [];
}
