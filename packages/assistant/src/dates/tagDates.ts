import { field } from '@crewlark/core';
import { Chrono, en } from 'chrono-node';
import type { Phrase } from '../text/phrase';
import { whenOf } from './components';
import { readDuration } from './duration';
import { createSpokenParsers } from './parsers';
import { spokenRefiners } from './refiners';
import { readRepeat } from './repeats';
import type { Now } from './when';

const tagRepeats = (phrase: Phrase): Phrase =>
  phrase.tag(
    'repeat',
    phrase.findAll('repeat').map((span) => ({ span, meaning: readRepeat(span.inside) })),
  );

function tagWhens(phrase: Phrase, now: Now, monthFirst: boolean): Phrase {
  const inFigures = /\d[/.-]\d/.test(phrase.text) ? (monthFirst ? en.casual : en.GB).parsers : [];
  const chrono = new Chrono({
    parsers: [...createSpokenParsers(now, phrase.lexicon), ...inFigures],
    refiners: spokenRefiners(phrase),
  });
  // Chrono reads its reference in the zone of the process, so it is given in that zone too.
  const results = chrono.parse(phrase.text, new Date(`${now.today}T12:00`));
  const tags = results
    .map((result) => ({ span: phrase.spanAt(result.index, result.text), meaning: whenOf(result) }))
    .filter(({ meaning }) => !meaning.day || field.day.safeParse(meaning.day).success);
  return phrase.tag('when', tags);
}

const tagDurations = (phrase: Phrase): Phrase =>
  phrase.tag(
    'duration',
    phrase
      .findAll('duration')
      .map((span) => ({ span, meaning: readDuration(span.inside.text, phrase.lexicon) })),
  );

/** Tags every `@repeat`, `@when` and `@duration`. With `monthFirst`, 3/12 is in March. */
export const tagDates = (phrase: Phrase, now: Now, monthFirst: boolean): Phrase =>
  tagDurations(tagWhens(tagRepeats(phrase), now, monthFirst));
