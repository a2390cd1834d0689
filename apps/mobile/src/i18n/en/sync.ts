export const sync = {
  title: 'Changes',
} as const;
