import type { Translation } from '../translation';

export const shifts: Translation<'shifts'> = {
  title: 'Turnos',
};
