import type { VoiceAction, VoiceChoice } from '@crewlark/core';
import type { Scene } from '../proposals/scene';
import { readClause } from '../readers';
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

/** The clause that the first of these segments would start, read in the light of the last one. */
function clauseFrom(segment: Phrase, later: Phrase[], current: Clause, scene: Scene): Clause {
  const borrowed = completed(segment, current.phrase);
  const gapped = borrowed && read(borrowed, scene);
  if (gapped?.actions.some(({ missing }) => !missing)) return gapped;

  const phrase = withPerson(segment, current.phrase);
  let ahead = read(phrase, scene);
  const isOrder = (words: Phrase): boolean => words.trimStart('preamble').startsWith('commandVerb');
  if (!isOrder(phrase) || phrase.has('backReference')) return ahead;
  for (const more of later.slice(0, LOOKAHEAD)) {
    if (isOrder(more) || ahead.actions.some(({ missing }) => !missing)) break;
    ahead = read(ahead.phrase.concat(more), scene);
  }
  return { phrase, actions: ahead.actions };
}

/** Joins each segment to the clause before it, unless it is a command of its own. */
export function readSegments(segments: Phrase[], scene: Scene): VoiceAction[] {
  const clauses: Clause[] = [];
  for (const [at, segment] of segments.entries()) {
    const current = clauses.pop();
    if (!current) {
      clauses.push(read(segment, scene));
      continue;
    }
    const next = clauseFrom(
      withDay(segment, current.phrase),
      segments.slice(at + 1),
      current,
      scene,
    );
    if (standsApart(next, current)) {
      clauses.push(current, read(next.phrase, scene));
      continue;
    }
    // Talk before or after a command must not spoil it.
    const joined = read(current.phrase.concat(segment), scene);
    const spoiled =
      current.actions.length > 0 ? current : next.actions.length > 0 && read(next.phrase, scene);
    clauses.push(joined.actions.length === 0 && spoiled ? spoiled : joined);
  }
  return clauses.flatMap(({ actions }) => actions);
}
