import type { Screens } from '../registration';

export const search: Screens = {};
