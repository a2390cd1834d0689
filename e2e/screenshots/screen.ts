import type { Role } from '@crewlark/core';
import type { Page } from '@playwright/test';
import type { en } from '../../apps/mobile/src/i18n/en';
import type { Rows } from '../support/account';

export interface Scene {
  page: Page;
  /** The demo rows that the signed-in person sees. */
  rows: Rows;
  /** The app's words, in the language being pictured. */
  words: typeof en;
}

export interface Screen {
  name: string;
  /** Who has this screen. By default a manager and an employee; a guest is signed out. */
  roles?: (Role | 'guest')[];
  path: string | ((rows: Rows) => string);
  /** Steps from the address to the picture, such as opening a sheet. They must save nothing. */
  steps?(scene: Scene): Promise<unknown>;
}
