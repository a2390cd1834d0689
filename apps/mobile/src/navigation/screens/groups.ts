import type { Screens } from '../registration';

export const groups: Screens = {};
