import type { Screens } from '../registration';

export const templates: Screens = {};
