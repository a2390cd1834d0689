import type { Screens } from '../registration';

export const points: Screens = {};
