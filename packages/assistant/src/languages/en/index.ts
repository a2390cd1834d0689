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
  sampleCommands: [
    'Add an urgent task for Liam: mop the hall by Friday at 5, with a photo',
    'Liam needs to sweep the yard tomorrow, and remind me to check it on 3 June',
    'Polish the taps, Liam, every Monday',
    "The menu is done, and postpone Fiona's request by two days",
    'Give the menu to Liam',
    'Amy Fox rang, she wants a cake tomorrow, phone 07700 900123',
    'Put Liam on Saturday nine to five, and extend my Friday shift by an hour',
    'Create a group called Bar and add Liam to Bistro',
  ],
  months: dates.months,
  weekdays: dates.weekdays,
  inflection: /s|(?<=e)d|ed|ing/,
  suffix: /e?|e?s|p?ed|p?ing|e?ment|l(?:ed|ing|ation)/,
  adjectivesFollow: false,
};
