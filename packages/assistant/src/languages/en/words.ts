import { countingFrom, wordsIn } from '../wordLists';

const negated = wordsIn('do does did is are was were has have had should would could must need');
const withEnding = (pronouns: string, ending: string, word: string): [string, string][] =>
  wordsIn(pronouns).map((pronoun) => [pronoun + ending, `${pronoun} ${word}`]);

const spellBefore = (spelling: string, nextWords: string, expansion: string): [string, string][] =>
  wordsIn(nextWords).map((nextWord) => [`${spelling} ${nextWord}`, expansion]);

export const spellings: Record<string, string> = {
  ...Object.fromEntries([
    ...negated.flatMap((verb) =>
      [`${verb}n't`, `${verb}nt`].map((short) => [short, `${verb} not`]),
    ),
    ...withEnding('i we you he she they it that', "'ll", 'will'),
    ...withEnding('i we you he she they who it that', "'d", 'would'),
    ...withEnding('i we you they', "'ve", 'have'),
    ...withEnding('i we you they', 've', 'have'),
    ...withEnding('we you they', "'re", 'are'),
    ...withEnding('you they', 're', 'are'),
    ...withEnding('it he she that there what who how let today tomorrow tonight', 's', "'s"),
    // Without their apostrophe these are other words, so the next word decides.
    ...wordsIn('i we he she they who').flatMap((pronoun) =>
      spellBefore(`${pronoun}d`, 'like love rather prefer', `${pronoun} would`),
    ),
    ...wordsIn('mon tues wednes thurs fri satur sun').flatMap((prefix) =>
      spellBefore(`${prefix}days`, 'shift not', `${prefix}day 's`),
    ),
    ...wordsIn('one two three four five six seven eight nine ten eleven twelve').map((hour) => [
      `${hour}ish`,
      `${hour} ish`,
    ]),
    ...spellBefore('ill', 'be do have handle miss take work', 'i will'),
    ...spellBefore('were', 'closed going not out working', 'we are'),
  ]),
  "can't": 'can not',
  cant: 'can not',
  cannot: 'can not',
  "won't": 'will not',
  wont: 'will not',
  "i'm": 'i am',
  im: 'i am',
  lemme: 'let me',
  gonna: 'going to',
  wanna: 'want to',
  gotta: 'have to',
  gimme: 'give me',
  "o'clock": 'oclock',
  til: 'till',
  thru: 'through',
  todo: 'to do',
  setup: 'set up',
  nevermind: 'never mind',
  tmrw: 'tomorrow',
  tmr: 'tomorrow',
  tomorow: 'tomorrow',
  tommorow: 'tomorrow',
  tommorrow: 'tomorrow',
  tonite: 'tonight',
};

export const numbers = {
  ...countingFrom(
    0,
    1,
    `zero one two three four five six seven eight nine ten eleven twelve thirteen
    fourteen fifteen sixteen seventeen eighteen nineteen`,
  ),
  ...countingFrom(20, 10, 'twenty thirty forty fifty sixty seventy eighty ninety hundred'),
  thousand: 1000,
};

export const ordinals = {
  ...countingFrom(
    1,
    1,
    `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
    thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`,
  ),
  thirtieth: 30,
};

export const joinsNumber = (word: string, soFar: number): boolean =>
  word === 'and' && soFar >= 100 && soFar % 100 === 0;
