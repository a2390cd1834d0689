import type { Language } from '@crewlark/core';
import { english } from './en';
import { spanish } from './es';
import { Lexicon } from './lexicon';

export const lexicons: Record<Language, Lexicon> = {
  en: new Lexicon(english),
  es: new Lexicon(spanish),
};
