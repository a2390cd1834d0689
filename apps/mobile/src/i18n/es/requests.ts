import type { Translation } from '../translation';

export const requests: Translation<'requests'> = {
  title: 'Solicitudes',
};
