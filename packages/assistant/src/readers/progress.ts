import { fold } from '@crewlark/core';
import type { Phrase } from '../text/phrase';
import type { Span } from '../text/span';
import { plainTokens, type Token } from '../text/token';

/** Whether the span is a fact or an order: not negated, hypothetical or in the future. */
const isAsserted = ({ leadIn }: Span): boolean =>
  !leadIn.endsWith('negation') && !leadIn.endsWith('unrealised');

/** In "Fiona started a new job", the verb does not refer to the request. */
const isReported = (span: Span): boolean =>
  isAsserted(span) && !span.followOn.startsWith('otherObject');

/** "Ya está" means done, except before a gerund: "ya está planchando los manteles". */
const isProgressiveAuxiliary = ({ inside, followOn }: Span): boolean =>
  inside.endsWith('copula') &&
  followOn.with(plainTokens(followOn.tokens)).startsWith('ongoingForm');

/** The status that a phrase gives its `@task` or `@request`. */
export function readStatus(phrase: Phrase): 'in_progress' | 'done' | 'cancelled' | undefined {
  if (phrase.affirms('cancelled')) return 'cancelled';
  const doneSpans = phrase.findAll('done').filter((span) => !isProgressiveAuxiliary(span));
  if (doneSpans.some(isReported)) return 'done';
  return phrase.findAll('started').some(isReported) ? 'in_progress' : undefined;
}

/** "I've washed the towels" and "I'm washing the towels" report with the verb of `title`. */
export function inferStatusFromTense(
  phrase: Phrase,
  title: string,
): 'in_progress' | 'done' | undefined {
  const [titleVerb = ''] = fold(title).split(' ');
  const isTitleVerb = ({ word }: Token): boolean => phrase.lexicon.isSameVerb(word, titleVerb);
  const isMention = ({ meaning }: Token): boolean => !!(meaning?.task ?? meaning?.request);
  // The verb alone identifies no task: "running late" does not start "Run payroll".
  if (plainTokens(phrase.tokens.filter(isMention)).every(isTitleVerb)) return undefined;

  const words = phrase.with(
    phrase.tokens.flatMap((token) => (isMention(token) ? plainTokens([token]) : token)),
  );
  const usesForm = (cue: 'pastForm' | 'ongoingForm'): boolean =>
    words.findAll(cue).some((span) => span.inside.tokens.some(isTitleVerb) && isAsserted(span));
  if (usesForm('ongoingForm')) return 'in_progress';
  return usesForm('pastForm') ? 'done' : undefined;
}
