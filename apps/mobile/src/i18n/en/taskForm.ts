export const taskForm = {
  title: 'New task',
} as const;
