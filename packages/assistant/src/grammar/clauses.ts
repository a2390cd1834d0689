import type { VoiceAction, VoiceChoice } from '@crewlark/core';
import type { Scene } from '../proposals/scene';
import { readClause } from '../readers';
import { isImperative } from '../readers/remarks';
import type { Phrase } from '../text/phrase';
import { completed, withDay, withPerson } from './ellipsis';

interface Clause {
  phrase: Phrase;
  actions: VoiceAction[];
}

/** "And add Tom, Priya and Marco to Bar" is a command only with its later segments. */
const LOOKAHEAD = 3;

const read = (phrase: Phrase, scene: Scene): Clause => ({
  phrase,
  actions: readClause(phrase, scene),
});

/** The tasks, requests and shifts that a clause may be about. */
const subjectsOf = ({ actions }: Clause): unknown[] =>
  actions.flatMap(
    ({
      fields,
      choices = {},
    }: {
      fields: Record<string, unknown>;
      choices?: Record<string, VoiceChoice[]>;
    }) =>
      ['taskId', 'requestId', 'shiftId'].flatMap(
        (name) => fields[name] ?? choices[name]?.map(({ id }) => id) ?? [],
      ),
  );

function awaitsText(action: VoiceAction): boolean {
  if (action.type === 'request.create') return !action.fields.description;
  return action.type === 'task.create' && !action.fields.title;
}

/** Whether a clause that makes sense alone is a command of its own, and not more of the last. */
function standsApart(next: Clause, current: Clause): boolean {
  const [action, last] = [next.actions[0], current.actions.at(-1)];
  if (!action || !last || awaitsText(last)) return false;
  const earlier = subjectsOf(current);
  if (subjectsOf(next).some((id) => earlier.includes(id))) return false;

  const opening = next.phrase.trimStart('preamble');
  const isOrder = opening.startsWith('commandVerb');
  if (action.missing && (!isOrder || (action.type === last.type && awaitsText(action))))
    return false;
  // "…, I have to see the dentist" gives a reason.
  if (action.type === 'task.create')
    return (
      isOrder ||
      next.phrase.startsWith('conjunction') ||
      (last.type === action.type && !!opening.tokens[0]?.meaning?.member)
    );
  if (last.type !== 'task.create' && last.type !== 'request.create') return true;
  // A title goes on over "and finish the tiling".
  return (
    opening.has('domainNoun') ||
    (next.phrase.startsWith('conjunction') &&
      opening.has('statement') &&
      !opening.startsWith('verb')) ||
    action.type.startsWith('shift') ||
    (isOrder && (!opening.startsWith('verb') || action.type !== 'task.status'))
  );
}

const isComplete = ({ actions }: Clause): boolean => actions.some(({ missing }) => !missing);

/** The clause that `segment` would start, with its omitted words taken from `current`. */
function readNextClause(segment: Phrase, later: Phrase[], current: Clause, scene: Scene): Clause {
  const phrase = withPerson(segment, current.phrase);
  // In "postpone the towels and the floor to Friday", the segment completes the current clause.
  const lacksDate = current.actions[0]?.type === 'task.postpone' && !isComplete(current);
  if (lacksDate && !isImperative(phrase)) return { phrase, actions: [] };

  const expanded = completed(phrase, current.phrase);
  const elliptical = expanded && read(expanded, scene);
  if (elliptical && isComplete(elliptical)) return elliptical;

  let lookahead = read(phrase, scene);
  if (!isImperative(phrase) || phrase.has('backReference')) return lookahead;
  for (const nextSegment of later.slice(0, LOOKAHEAD)) {
    if (isImperative(nextSegment) || isComplete(lookahead)) break;
    lookahead = read(lookahead.phrase.concat(nextSegment), scene);
  }
  return { phrase, actions: lookahead.actions };
}

/** Joins each segment to the clause before it, unless it is a command of its own. */
export function readSegments(segments: Phrase[], scene: Scene): VoiceAction[] {
  const clauses: Clause[] = [];
  for (const [index, segment] of segments.entries()) {
    const current = clauses.pop();
    if (!current) {
      clauses.push(read(segment, scene));
      continue;
    }
    const next = readNextClause(
      withDay(segment, current.phrase),
      segments.slice(index + 1),
      current,
      scene,
    );
    if (standsApart(next, current)) {
      clauses.push(current, read(next.phrase, scene));
      continue;
    }
    // If the joined text gives no action, the part that gave one is kept.
    const joined = read(current.phrase.concat(segment), scene);
    const fallback =
      current.actions.length > 0 ? current : next.actions.length > 0 && read(next.phrase, scene);
    clauses.push(joined.actions.length === 0 && fallback ? fallback : joined);
  }
  // "Tom has left Kitchen, take him out" states one action twice.
  const actions = clauses.flatMap((clause) => clause.actions);
  return [...new Map(actions.map((action) => [JSON.stringify(action), action])).values()];
}
