import type { Screens } from '../registration';

export const today: Screens = {};
