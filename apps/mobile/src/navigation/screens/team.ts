import type { Screens } from '../registration';

export const team: Screens = {};
