export const proof = {
  title: 'Photo proof',
} as const;
