import type { Screens } from '../registration';

export const tasks: Screens = {};
