import type { Phrase } from '../text/phrase';
import { endsSentence } from '../text/token';

/** Beyond this many, the rest is read as one, which keeps the longest transcript quick. */
const MAX_SEGMENTS = 16;

/** Splits wherever a new command could start. `readSegments` rejoins the parts that start none. */
const splitAtBoundaries = (sentence: Phrase): Phrase[] =>
  sentence.split(({ pause }, index) => {
    const [before, after] = [
      sentence.slice(Math.max(0, index - 4), index + 1),
      sentence.slice(index + 1, index + 6),
    ];
    if (before.endsWith('conjunction')) return false;
    // The verbs of "wash and dry the towels" share one object.
    if (before.endsWith('verbWithoutObject') && after.startsWith('nextTitle')) return false;
    if (pause === ',' || after.startsWith('conjunction')) return true;
    return (
      after.startsWith('runOn') &&
      !before.endsWith('smallWord') &&
      !before.endsWith('preamble') &&
      !before.endsWith('subordinator') &&
      !before.has('musing') &&
      !before.has('remark') &&
      !before.endsWith('negation')
    );
  });

/** The segments of `sentence` that are not questions, prohibitions or remarks. */
function findCommandSegments(sentence: Phrase): Phrase[] {
  const segments = splitAtBoundaries(sentence);
  const openings = segments.map((segment) => segment.trimStart('preamble'));
  const isPolite =
    sentence.has('politeQuestion') || openings.some((words) => words.startsWith('commandVerb'));
  const isQuestion = sentence.tokens.at(-1)?.pause === '?' || sentence.has('unmarkedQuestion');
  if ((isQuestion && !isPolite) || sentence.has('remarkSentence')) return [];
  if (openings.find(({ length }) => length > 0)?.startsWith('question')) return [];
  return segments.filter(
    (segment, index) =>
      !segment.has('musing') &&
      !segment.has('remark') &&
      !segment.startsWith('prohibition') &&
      !openings[index]?.startsWith('prohibition'),
  );
}

/** The pieces that clauses are put together from. "Never mind" takes back all before it. */
export function segmentsOf(phrase: Phrase): Phrase[] {
  const retraction = phrase
    .findAll('retraction')
    .findLast(({ followOn }) => followOn.length === 0 || followOn.startsWith('commandVerb'));
  const segments = (retraction?.after ?? phrase).split(endsSentence).flatMap(findCommandSegments);
  const [overflow, ...more] = segments.slice(MAX_SEGMENTS);
  return overflow ? [...segments.slice(0, MAX_SEGMENTS), overflow.concat(...more)] : segments;
}
