import leven from 'leven';

/** How well a word that was heard fits one that is written. */
export const likeness = { same: 1, inflected: 0.9, soundsAlike: 0.8, close: 0.65, faint: 0.5 };

// Spellings that a transcriber confuses, in English and Spanish alike.
const sounds: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/^sh(?:aw|au)n$/, 'sean'],
  [/^x(?=[aei])|g(?=eo?ff)/, 'j'],
  [/ck/g, 'k'],
  [/c(?=[eiy])|z/g, 's'],
  [/c(?!h)|ch(?=[lr])|qu?/g, 'k'],
  [/(?<![cs])h/g, ''],
  [/y|ee/g, 'i'],
  [/ou|oo/g, 'u'],
  [/v/g, 'b'],
  [/(\D)\1+/g, '$1'],
];

export const soundOf = (word: string): string =>
  sounds.reduce((text, [spelling, sound]) => text.replace(spelling, sound), word);

/** Few of a workspace's words are ever compared, so their forms are worked out on demand. */
export class WordForms {
  #stem?: string;
  #sound?: string;

  constructor(
    readonly word: string,
    private readonly stemOf: (word: string) => string,
  ) {}

  get stem(): string {
    return (this.#stem ??= this.stemOf(this.word));
  }

  get sound(): string {
    return (this.#sound ??= soundOf(this.word));
  }
}

const removeVowels = (word: string): string => word.replace(/[aeiou]/g, '');

/** Zero for words that are not alike. A number is like no other. */
export function getSimilarity(heard: WordForms, written: WordForms): number {
  if (heard.word === written.word) return likeness.same;
  if (/^\d/.test(heard.word)) return 0;
  if (heard.stem === written.stem) return likeness.inflected;
  if (heard.sound === written.sound) return likeness.soundsAlike;
  if (Math.abs(heard.sound.length - written.sound.length) > 2) return 0;

  const letterCount = Math.max(heard.word.length, written.word.length);
  const editDistance = Math.min(leven(heard.sound, written.sound), leven(heard.word, written.word));
  const startsAlike = heard.sound[0] === written.sound[0];
  const isShort = Math.min(heard.word.length, written.word.length) < 4;
  const hasSameConsonants =
    letterCount > 6 && removeVowels(heard.sound) === removeVowels(written.sound);
  const isClose = editDistance <= 2 && (letterCount >= 1 + 4 * editDistance || hasSameConsonants);
  if (startsAlike && !isShort && isClose) return likeness.close;
  return editDistance <= 2 && Math.max(heard.sound.length, written.sound.length) > 2 * editDistance
    ? likeness.faint
    : 0;
}

/** Like `getSimilarity`, but also accepts a short form, such as "Bea" for Beatriz. */
export function getNameSimilarity(heard: WordForms, written: WordForms): number {
  const isShortForm =
    heard.word.length >= 3 && written.word.startsWith(heard.word.replace(/(?<=...)y$/, 'i'));
  return Math.max(getSimilarity(heard, written), isShortForm ? likeness.close : 0);
}
