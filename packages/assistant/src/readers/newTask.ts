import { fold, limits, type VoiceAction } from '@crewlark/core';
import { firstDeadline, newDeadline } from '../dates/deadlines';
import { hasFreeWord } from '../names/people';
import { clientsIn, workIn } from '../names/work';
import { type Draft, propose, saysAnything } from '../proposals/propose';
import type { Scene } from '../proposals/scene';
import type { Phrase } from '../text/phrase';
import type { Span } from '../text/span';
import { type Assignee, assigneesIn } from './assignees';
import { takeDueDate } from './dueDate';
import { asSentence, ownWords } from './freeText';
import { takeSettings } from './taskSettings';

type Details = Draft<'task.create'>;

/** Details may stand anywhere in a clause. What is left without them says who does what. */
function takeDetails(clause: Phrase, { now }: Scene): { details: Details; rest: Phrase } {
  const { settings, repeat, rest: unset } = takeSettings(clause);
  const { when, rest } = takeDueDate(unset, now);
  const deadline = repeat ? firstDeadline(repeat, when, now) : when && newDeadline(when, now);
  return { details: { ...settings, deadline }, rest };
}

function takeAssignees(phrase: Phrase, scene: Scene): { assignees: Assignee[]; rest: Phrase } {
  const span =
    phrase.find('leadingAssignee', 'start') ??
    phrase.find('statedAssignee') ??
    phrase
      .findAll('trailingAssignee')
      .findLast(
        ({ inside, leadIn, followOn }) =>
          !hasFreeWord(followOn) && (inside.length > 1 || leadIn.length === 0),
      );
  return { assignees: span ? assigneesIn(span.inside, scene) : [], rest: phrase.cut(span) };
}

function proposeTasks(title: Phrase, details: Details, assignees: Assignee[]): VoiceAction[] {
  const draft = { title: asSentence(title.raw, limits.taskTitle), ...details };
  return (assignees.length > 0 ? assignees : [{}]).flatMap((assignee) =>
    propose('task.create', { ...draft, ...assignee }),
  );
}

/** "See that Tom sweeps the yard" and "que barra el patio" give "sweep…" and "barrer…". */
function inInfinitive(title: Phrase): Phrase {
  const [verb, ...others] = title.tokens;
  const word = verb && title.lexicon.words.infinitive(verb.word);
  return verb && word ? title.with([{ ...verb, word: fold(word), raw: word }, ...others]) : title;
}

const titleAfter = ({ inside, after }: Span): Phrase =>
  inside.endsWith('beforeFiniteVerb') ? inInfinitive(ownWords(after)) : ownWords(after);

/** "Add a task…" and "remind me to…". */
export function readStatedTask(clause: Phrase, scene: Scene): VoiceAction[] {
  const { details, rest } = takeDetails(clause, scene);
  const reminder = rest.affirms('reminder');
  const frame = reminder ?? rest.affirms('newTask');
  if (!frame || frame.before.has('newRequest')) return [];

  const isOwn =
    reminder && (reminder.inside.has('person') || !reminder.after.startsWith('leadingAssignee'));
  const { assignees, rest: body } = isOwn
    ? { assignees: [{ assigneeId: scene.speakerId }], rest: frame.after }
    : takeAssignees(frame.after, scene);
  if (assignees.length === 0)
    assignees.push(
      ...assigneesIn(
        frame.inside.find('recipient')?.inside ??
          frame.before.find('recipient', 'end')?.inside ??
          body.slice(0, 0),
        scene,
      ),
    );

  const earlier = frame.before.trimStart('preamble').trimStart('listing');
  const title =
    [ownWords(body), ownWords(earlier)][
      frame.inside.startsWith('ontoList') && hasFreeWord(earlier) ? 'findLast' : 'find'
    ](({ length }) => length > 0) ?? body.slice(0, 0);
  const titles = frame.inside.has('severalTasks')
    ? title.split((_, at) => title.slice(at + 1).startsWith('nextTitle')).map(ownWords)
    : [title];
  return (titles.length > 0 ? titles : [title]).flatMap((each) =>
    proposeTasks(each, details, assignees),
  );
}

/** "Get Tom to do the towels" and "I need to move my shift" are about what already exists. */
function isAboutExisting(frame: Span, scene: Scene): boolean {
  const { inside, after } = frame;
  if (after.startsWith('notWork') || titleAfter(frame).startsWith('notWork')) return true;
  const tasks = workIn(after, scene.directory('tasks'));
  if (tasks.length > 0 && (after.startsWith('handling') || after.has('instead'))) return true;
  if (inside.first('member') ?? inside.first('group') ?? !after.startsWith('commandVerb'))
    return false;
  return (
    tasks.length > 0 ||
    after.has('domainNoun') ||
    clientsIn(after, scene.directory('clients')).length > 0
  );
}

/** "Ask Tom to…", "Priya has to…" and "we need to…". */
export function readDelegation(clause: Phrase, scene: Scene): VoiceAction[] {
  const { details, rest } = takeDetails(clause, scene);
  const plain = rest.affirms('delegation');
  const frame =
    plain ??
    rest
      .findAll('duty')
      .find((span) => titleAfter(span).startsWith('verb') && !span.leadIn.endsWith('negation'));
  if (!frame || isAboutExisting(frame, scene)) return [];

  const named = assigneesIn(frame.inside, scene);
  if (named.length > 0) {
    const title = titleAfter(frame);
    return title.length > 0 ? proposeTasks(title, details, named) : [];
  }
  const { assignees, rest: body } = takeAssignees(frame.after, scene);
  const title = assignees.length > 0 ? ownWords(body) : titleAfter(frame);
  return title.length > 1 ? proposeTasks(title, details, assignees) : [];
}

/** "Mop the hall, for Tom, by five": work with no word that asks for it needs two details. */
export function readBareTask(clause: Phrase, scene: Scene): VoiceAction[] {
  const { details, rest } = takeDetails(clause, scene);
  const opening = rest.trimStart('preamble');
  const label = opening.find('taskNoun', 'start');
  const { assignees, rest: body } = takeAssignees(label?.after ?? opening, scene);
  const title = ownWords(body);
  const { deadline, ...settings } = details;
  const forOthers = assignees.length > 0 && (clause.first('member') ?? clause.first('group'));
  const isWork = title.startsWith('verb') && title.length > 1 && !title.has('domainNoun');
  const isAsked = label
    ? hasFreeWord(title)
    : isWork && (forOthers || (deadline && saysAnything(settings)));
  return isAsked ? proposeTasks(title, details, assignees) : [];
}
