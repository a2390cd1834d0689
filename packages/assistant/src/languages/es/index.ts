import type { Words } from '../lexicon';
import * as dates from './dates';
import * as groups from './groups';
import * as remarks from './remarks';
import * as requests from './requests';
import * as sentences from './sentences';
import * as shifts from './shifts';
import * as tasks from './tasks';
import * as verbs from './verbs';
import * as words from './words';

const cues = {
  ...sentences.cues,
  ...remarks.cues,
  ...dates.cues,
  ...tasks.cues,
  ...requests.cues,
  ...shifts.cues,
  ...groups.cues,
};

export const spanish: Words = {
  ...words,
  ...verbs,
  cues,
  terms: {
    ...sentences.terms,
    ...remarks.terms,
    ...dates.terms,
    ...tasks.terms,
    ...shifts.terms,
    ...groups.terms,
  },
  months: dates.months,
  weekdays: dates.weekdays,
  // The endings of an order or a request, then the pronouns that join it: "cámbiaselo".
  inflection: /(?:r|d|s|n|mos)?(?:me|te|se|les?|nos)?(?:l[oa]s?)?/,
  suffix: /[aeiodglmnrsy]*/,
  adjectivesFollow: true,
};
