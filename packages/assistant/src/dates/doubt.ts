import type { Span } from '../text/span';
import { dayPartIn } from './clock';

/** "At 5 tomorrow" and "at 5 call the bank" give a time; "at 5 Mill Lane" and "5 boxes" do not. */
function countsSomething({ followOn }: Span): boolean {
  const next = followOn.tokens[0]?.word;
  if (!next || /^\d/.test(next)) return false;
  if (followOn.startsWith('countedThing')) return true;
  return followOn.lexicon.isFreeWord(next) && !followOn.startsWith('verb');
}

/** The 3 in "drain 3 tomorrow" numbers the noun before it. In "drain 3 tonight" it is an hour. */
function isItemNumber({ inside, leadIn, after }: Span): boolean {
  const previousWord = leadIn.tokens.at(-1)?.word;
  if (!previousWord || !inside.find('bareNumber', 'whole')) return false;
  return (
    leadIn.lexicon.isFreeWord(previousWord) && !dayPartIn(after.slice(0, 3).text, after.lexicon)
  );
}

/**
 * Whether words that can be a date are one here. A bare number, an ordinal or a word such as
 * "sun" needs the support of the words around it, or of a neighbour that is surely a date.
 */
export function isMeantAsDate(span: Span, sureDates: readonly Span[]): boolean {
  const { inside, leadIn } = span;
  if (/^ \d+( |$)/.test(inside.text) && leadIn.endsWith('numberedThing')) return false;
  if (!isDoubtful(span)) return true;

  const follows = sureDates.some(({ to }) => to === span.from);
  const joint = inside.length > 1 && span.followOn.slice(0, 1).has('dateJoint') ? 1 : 0;
  const precedes = sureDates.some(({ from }) => from === span.to || from === span.to + joint);
  if (inside.find('bareDayPart', 'whole')) return follows || precedes;
  if (!precedes && countsSomething(span)) return false;
  if (inside.find('bareQuantity', 'whole') && leadIn.endsWith('verb')) return false;
  if (inside.find('bareDay', 'whole')) return true;
  // In "una mesa para ocho", the number is a quantity.
  if (inside.find('bareNumber', 'whole') && leadIn.endsWith('quantityLead')) return false;
  if (follows || leadIn.endsWith('timeLead')) return true;
  return precedes && !leadIn.endsWith('amountLead') && !isItemNumber(span);
}

export const isDoubtful = ({ inside }: Span): boolean =>
  (['bareTime', 'bareDay', 'bareDayPart'] as const).some((cue) => inside.find(cue, 'whole'));
