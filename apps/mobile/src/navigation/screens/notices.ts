import type { Screens } from '../registration';

export const notices: Screens = {};
