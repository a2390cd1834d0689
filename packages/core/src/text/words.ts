import { fold } from './fold';

/** Splits `text` into folded words, dropping punctuation. */
export const splitWords = (text: string): string[] => fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];
