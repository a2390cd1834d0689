export const wordsIn = (text: string): string[] => text.trim().split(/\s+/);

export const countingFrom = (first: number, step: number, words: string): Record<string, number> =>
  Object.fromEntries(wordsIn(words).map((word, index) => [word, first + index * step]));
