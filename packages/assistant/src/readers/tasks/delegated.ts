import type { VoiceAction } from '@crewlark/core';
import { clientsIn, workIn } from '../../names/work';
import { saysAnything } from '../../proposals/propose';
import type { Scene } from '../../proposals/scene';
import type { Phrase } from '../../text/phrase';
import type { Span } from '../../text/span';
import { assigneesIn } from '../assignees';
import { forceInfinitive, ownWords, startsWithVerb, toInfinitive } from '../freeText';
import { proposeTasks, takeAssignees, takeDetails } from './draft';
import { readPassiveTitle, resolvePronoun } from './titles';

function readTitleAfter({ before, inside, after }: Span): Phrase {
  const words = ownWords(after);
  if (words.find('needsDoing', 'whole')) return readPassiveTitle(words) ?? words;
  const isInflected = inside.endsWith('beforeFiniteVerb') || words.startsWith('gerund');
  // After a name alone, an unknown word may not be a verb.
  const convert = inside.trimStart('preamble').length > 1 ? forceInfinitive : toInfinitive;
  return resolvePronoun(isInflected ? convert(words) : words, before);
}

/** "Get Tom to do the towels" and "I need to move my shift" are about what already exists. */
function isAboutExisting(frame: Span, scene: Scene): boolean {
  const { inside, after } = frame;
  if (after.startsWith('notWork') || readTitleAfter(frame).startsWith('notWork')) return true;
  const isHandedOver =
    after.startsWith('handling') ||
    after.startsWith('backReference') ||
    frame.phrase.has('instead');
  const isOrder =
    !inside.first('member') && !inside.first('group') && after.startsWith('commandVerb');
  if (!isHandedOver && !isOrder) return false;
  if (workIn(isHandedOver ? frame.phrase : after, scene.directory('tasks')).length > 0) return true;
  return (
    isOrder && (after.has('domainNoun') || clientsIn(after, scene.directory('clients')).length > 0)
  );
}

/** "Tom will wash the towels" reassigns that task, if it exists. "Ask Tom to…" creates one. */
function isExistingTitle({ inside, after }: Span, scene: Scene): boolean {
  if (!inside.has('futureTense')) return false;
  const title = ownWords(after);
  return workIn(title, scene.directory('tasks')).some(
    ({ span }) => span.inside.length === title.length,
  );
}

/** Words such as "Tom should" ask for a task only if work follows. */
function introducesWork(frame: Span, isDated: boolean): boolean {
  const { inside, leadIn, followOn } = frame;
  if (leadIn.endsWith('negation') || ownWords(frame.after).has('privateLife')) return false;
  // With a person and a date, an unlisted verb is accepted: "can Tom nip to the bank".
  if (isDated && inside.has('modal') && followOn.slice(0, 1).hasFreeWord) return true;
  const title = readTitleAfter(frame);
  // "Carmen limpia muy bien" is a remark, and "Carmen, limpia la sala" an order.
  const isNameAlone = inside.trimStart('preamble').text === ' @member';
  if (isNameAlone)
    return title.length > 1 && title.startsWith('verb') && (isDated || followOn.length === 0);
  if (!inside.first('member')) return title.startsWith('verb');
  // "Tom needs to calm down" has no date, work verb or object.
  const hasWorkVerb = title.lexicon.isWorkWord(title.tokens[0]?.word ?? '');
  const hasObject = title.slice(1, 3).has('article') && !inside.endsWith('weakModal');
  return startsWithVerb(title) && (isDated || hasWorkVerb || hasObject);
}

/** "Ask Tom to…", "Priya has to…" and "we need to…". */
export function readDelegatedTask(clause: Phrase, scene: Scene): VoiceAction[] {
  const { details, rest } = takeDetails(clause, scene);
  const frame =
    rest.affirms('delegation') ??
    rest.findAll('duty').find((span) => introducesWork(span, !!details.deadline));
  // In "postpone the towels, Anna has to see a client", the duty is only a reason.
  const isReason = frame?.before.trimStart('preamble').startsWith('editVerb');
  if (!frame || isReason || isAboutExisting(frame, scene)) return [];

  if (!saysAnything(details) && isExistingTitle(frame, scene)) return [];

  const named = assigneesIn(frame.inside, scene);
  if (!frame.inside.first('member') && !frame.inside.first('group')) {
    // "I need to cook" is small talk until it has a date.
    const isIdle = named.length > 0 && !saysAnything(details);
    if (isIdle || (rest.has('offTopic') && !rest.first('member'))) return [];
  }
  if (named.length > 0) {
    const title = readTitleAfter(frame);
    return title.length > 0 ? proposeTasks(title, details, named) : [];
  }
  const { assignees, rest: body } = takeAssignees(frame.after, scene);
  const title = assignees.length > 0 ? ownWords(body) : readTitleAfter(frame);
  // With no assignee or date, only a verb of work tells "hay que…" from small talk.
  const isWork =
    assignees.length > 0 ||
    saysAnything(details) ||
    title.lexicon.isWorkWord(title.tokens[0]?.word ?? '');
  return isWork && title.length > 1 ? proposeTasks(title, details, assignees) : [];
}
