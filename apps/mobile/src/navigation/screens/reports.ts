import type { Screens } from '../registration';

export const reports: Screens = {};
