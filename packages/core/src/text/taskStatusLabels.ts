import type { Language } from '../entities/fields';
import type { TaskStatus } from '../entities/task';

/** Shared by the app and the CSV export. */
export const taskStatusLabels: Record<Language, Record<TaskStatus, string>> = {
  en: {
    todo: 'To do',
    in_progress: 'In progress',
    review: 'In review',
    rejected: 'Rejected',
    done: 'Done',
    cancelled: 'Cancelled',
  },
  es: {
    todo: 'Pendiente',
    in_progress: 'En curso',
    review: 'En revisión',
    rejected: 'Rechazada',
    done: 'Hecha',
    cancelled: 'Cancelada',
  },
};
