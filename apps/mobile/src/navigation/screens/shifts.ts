import type { Screens } from '../registration';

export const shifts: Screens = {};
