import type { Screens } from '../registration';

export const proof: Screens = {};
