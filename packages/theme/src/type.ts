export const fontFamily = 'Poppins';

export type FontWeight = 'regular' | 'medium' | 'semibold';

export const typeScale = {
  display: { size: 32, line: 42, weight: 'semibold' },
  title: { size: 24, line: 32, weight: 'semibold' },
  heading: { size: 19, line: 27, weight: 'semibold' },
  section: { size: 16, line: 24, weight: 'semibold' },
  cardTitle: { size: 15, line: 22, weight: 'semibold' },
  label: { size: 14, line: 21, weight: 'medium' },
  body: { size: 14, line: 21, weight: 'regular' },
  caption: { size: 12, line: 18, weight: 'regular' },
  micro: { size: 11, line: 16, weight: 'medium' },
} as const satisfies Record<string, { size: number; line: number; weight: FontWeight }>;

export type TypeVariant = keyof typeof typeScale;
