import type { Cue } from '../languages/lexicon';
import type { Phrase } from '../text/phrase';

/** Whether the cue is said as a fact or an order: not denied, wished for or still to come. */
export const reports = (phrase: Phrase, cue: Cue): boolean =>
  phrase
    .findAll(cue)
    .some(({ leadIn }) => !leadIn.endsWith('negation') && !leadIn.endsWith('unrealised'));

/** The state that a phrase puts its `@task` or `@request` in. */
export function progressIn(phrase: Phrase): 'in_progress' | 'done' | 'cancelled' | undefined {
  if (phrase.affirms('cancelled')) return 'cancelled';
  if (reports(phrase, 'done')) return 'done';
  return reports(phrase, 'started') ? 'in_progress' : undefined;
}
