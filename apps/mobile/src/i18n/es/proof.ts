import type { Translation } from '../translation';

export const proof: Translation<'proof'> = {
  title: 'Prueba con foto',
};
