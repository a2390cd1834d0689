import type { Screens } from '../registration';

export const voice: Screens = {};
