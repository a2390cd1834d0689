import type { Screens } from '../registration';

export const settings: Screens = {};
