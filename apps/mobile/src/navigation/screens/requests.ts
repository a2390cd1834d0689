import type { Screens } from '../registration';

export const requests: Screens = {};
