import type { Phrase } from '../../text/phrase';
import { Span } from '../../text/span';
import { isCapitalised } from '../../text/token';

const LONGEST_NAME = 5;

/** How many words at the start of the phrase could be a name, judging by the words alone. */
function possibleLength(phrase: Phrase): number {
  for (let at = 0; at < LONGEST_NAME; at++) {
    const rest = phrase.slice(at);
    if (rest.length === 0 || phrase.tokens[at - 1]?.pause) return at;
    const joinsName =
      at > 0 &&
      rest.startsWith('nameParticle') &&
      (isCapitalised(rest.trimStart('nameParticle').tokens[0]) ||
        (phrase.slice(0, at).endsWith('nameTitle') && rest.slice(1).startsWith('nameTitle')));
    if (!joinsName && rest.startsWith('notName')) return at;
  }
  return LONGEST_NAME;
}

/** Capitals show where a name ends. Without them it is two words, unless what follows tells. */
function nameLength(phrase: Phrase): number {
  const possible = phrase.slice(0, possibleLength(phrase));
  const titles = possible.length - possible.trimStart('nameTitle').length;
  const business = possible.findAll('business').at(-1)?.to ?? 0;
  if (isCapitalised(possible.tokens[titles]) && /\p{Ll}/u.test(phrase.raw)) {
    const end = possible.tokens.findIndex(
      (token, at) =>
        at > titles && !isCapitalised(token) && !possible.slice(at).startsWith('nameParticle'),
    );
    return end < 0 ? possible.length : end + Number(business === end + 1);
  }
  const after = phrase.slice(possible.length);
  const endsPlainly =
    after.length > 1 && (possible.tokens.at(-1)?.pause ?? after.startsWith('afterClient'));
  if (endsPlainly && possible.length < LONGEST_NAME) return possible.length;
  const isWholeName = (possible.tokens[0]?.parts?.length ?? 0) > 1;
  return Math.min(possible.length, Math.max(isWholeName ? 1 : 2, business));
}

export interface ClientName {
  name: Phrase;
  /** The name with the words that introduce it. */
  span: Span;
}

function nameAfter({ phrase, from, to }: Span): ClientName[] {
  const start = to + (phrase.slice(to).find('definite', 'start')?.to ?? 0);
  const end = start + nameLength(phrase.slice(start));
  const keepsArticle = to > 0 && isCapitalised(phrase.tokens[to]) && !phrase.tokens[to - 1]?.pause;
  return end > start
    ? [{ name: phrase.slice(keepsArticle ? to : start, end), span: new Span(phrase, from, end) }]
    : [];
}

/** The subject of "… called" or "… wants", without the firm in "Paul Green from Acme". */
function nameBefore({ phrase, from, before }: Span): ClientName[] {
  const opening = before.split(({ pause }) => pause).at(-1) ?? before;
  const subject = opening.trimStart('preamble').trimStart('beforeClient');
  const name = subject.slice(0, possibleLength(subject));
  const isWhole =
    name.length === subject.length || subject.slice(name.length).startsWith('clientLead');
  return name.length > 0 && isWhole
    ? [{ name, span: new Span(phrase, from - subject.length, from) }]
    : [];
}

/** Two capitalised words in a row, wherever they stand. */
const writtenNames = (phrase: Phrase): ClientName[] =>
  phrase.tokens
    .flatMap((token, at) =>
      at > 0 && isCapitalised(token) && isCapitalised(phrase.tokens[at + 1]) ? [at] : [],
    )
    .slice(0, 2)
    .flatMap((at) => nameAfter(new Span(phrase, at, at)));

/** Looks for a new client's name in each place where one may stand, the surest first. */
export function clientNameIn(phrase: Phrase, frame: Span | undefined): ClientName | undefined {
  const [atFrame, elsewhere] = [true, false].map((adjacent) =>
    phrase.findAll('clientLead').filter(({ from }) => (from === frame?.to) === adjacent),
  );
  const names = [
    ...phrase.findAll('clientLabel').flatMap(nameAfter),
    ...phrase.findAll('gotInTouch').flatMap(nameBefore),
    ...(atFrame ?? []).flatMap(nameAfter),
    ...phrase.findAll('wants').flatMap(nameBefore),
    ...(frame ? nameAfter(new Span(phrase, frame.to, frame.to)) : []),
    ...(frame ? (elsewhere ?? []).reverse().flatMap(nameAfter) : []),
    ...writtenNames(phrase),
  ];
  return (
    names.find(({ name }) => isCapitalised(name.tokens.at(-1)) || isCapitalised(name.tokens[1])) ??
    names[0]
  );
}
