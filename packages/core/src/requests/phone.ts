import { digitsOf, fold } from '../text/fold';

const number = /(\+?)[\s(]*(\d[\d\s()./\p{Pd}]+\d)(?:[\s,]*(?:x|ext[a-z]*\.?|#)\s*(\d+))?/u;

/** The link that dials a phone number as people write it, or null where the text holds none. */
export function dialLink(phone: string): string | null {
  const [, plus, main, extension] = number.exec(fold(phone)) ?? [];
  if (!main) return null;
  // In "+44 (0)20…", the zero is for callers who leave out the country code.
  const digits = digitsOf(plus ? main.replace('(0)', '') : main);
  return `tel:${plus}${digits}${extension ? `,${extension}` : ''}`;
}
