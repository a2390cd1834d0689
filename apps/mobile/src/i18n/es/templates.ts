import type { Translation } from '../translation';

export const templates: Translation<'templates'> = {
  title: 'Plantillas',
};
