export const shifts = {
  title: 'Shifts',
} as const;
