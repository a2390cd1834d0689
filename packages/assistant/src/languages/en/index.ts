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

export const cues = {
  ...sentences.cues,
  ...remarks.cues,
  ...dates.cues,
  ...tasks.cues,
  ...requests.cues,
  ...shifts.cues,
  ...groups.cues,
};

export const english: Words = {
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
  inflection: /s|(?<=e)d|ed|ing/,
  suffix: /e?|e?s|p?ed|p?ing|e?ment|l(?:ed|ing|ation)/,
  adjectivesFollow: false,
};
