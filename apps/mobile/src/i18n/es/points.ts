import type { Translation } from '../translation';

export const points: Translation<'points'> = {
  title: 'Bonificaciones',
};
