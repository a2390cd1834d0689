import type { Translation } from '../translation';

export const taskForm: Translation<'taskForm'> = {
  title: 'Nueva tarea',
};
