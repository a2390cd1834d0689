import type { Screens } from '../registration';

export const taskForm: Screens = {};
