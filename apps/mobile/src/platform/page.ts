import type { Language } from '@crewlark/core';
import type { Scheme } from '@crewlark/theme';
import { Appearance } from 'react-native';

export interface PageLook {
  language: Language;
  scheme: Scheme;
  /** Whether the scheme is the system's, not one that the user chose. */
  followsSystem: boolean;
}

/** Has what the system draws, such as pickers and scroll bars, match the app. */
export function declareLook({ scheme, followsSystem }: PageLook): void {
  Appearance.setColorScheme(followsSystem ? 'unspecified' : scheme);
}

/** Only browsers show a page's title. */
export const declareTitle: (title: string) => void = () => undefined;

/** Phones close an app without asking it. */
export const warnBeforeUnload = (): (() => void) | undefined => undefined;
