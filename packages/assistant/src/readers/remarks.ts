import type { Catalogue } from '../names/catalogue';
import type { Phrase } from '../text/phrase';
import { trimAside } from './freeText';

export const isImperative = (phrase: Phrase): boolean =>
  phrase.trimStart('preamble').startsWith('commandVerb');

/** Whether `clause` is a single statement, with no imperative and no second part. */
const isSimpleStatement = (clause: Phrase): boolean =>
  !isImperative(clause) &&
  !clause.has('embeddedCommand') &&
  !clause.has('conjunction') &&
  clause.split(({ pause }) => pause).length === 1;

/** Whether `clause` states a property of its subject: "the boiler starts with the red button". */
const isDescription = (clause: Phrase): boolean =>
  clause.has('description') && isSimpleStatement(clause);

/** Whether `clause` mentions an edit without requesting it: "I'm tempted to scrap the sign". */
export function isUnrequestedEdit(clause: Phrase): boolean {
  const lead = clause.find('dependentVerb')?.before;
  if (!lead?.trimStart('preamble').length) return false;
  return !lead.endsWith('directiveLead') && isSimpleStatement(clause);
}

/**
 * The words that the grammar does not account for in a statement about `tag`, between its first and
 * last anchor: "far" in "the gate is far from done". An imperative has none.
 */
export function findUnexplainedWords(
  clause: Phrase,
  tag: 'member' | 'group' | 'task' | 'request',
): string[] {
  const { lexicon } = clause;
  const parts = clause.split(
    ({ pause }, index) => pause ?? clause.slice(index + 1, index + 2).has('conjunction'),
  );
  const part = parts.find((candidate) => candidate.first(tag));
  if (!part || parts.some(isImperative) || clause.has('embeddedCommand')) return [];

  // Words outside the anchors may be a reason that was said without a pause.
  const anchors = part.findAll(tag === 'task' || tag === 'request' ? 'workAnchor' : 'memberAnchor');
  return trimAside(part.slice(anchors[0]?.from ?? 0, anchors.at(-1)?.to))
    .freeWords.tokens.map(({ word }) => word)
    .filter(
      (word) =>
        !lexicon.isWorkWord(word) &&
        !lexicon.lists('adverb', word) &&
        !lexicon.lists('neutralWord', word),
    );
}

/** Whether `clause` only talks about its `tag`. Words of its text in `catalogue` are explained. */
export function isRemarkAbout(
  clause: Phrase,
  tag: 'task' | 'request',
  catalogue: Catalogue,
): boolean {
  if (isDescription(clause) || isUnrequestedEdit(clause)) return true;
  const ids = clause.all(tag).flat();
  return findUnexplainedWords(clause, tag).some(
    (word) => !catalogue.entriesWith(word).some(({ id }) => ids.includes(id)),
  );
}
