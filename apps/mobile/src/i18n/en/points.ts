export const points = {
  title: 'Bonuses',
} as const;
