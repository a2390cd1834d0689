import { palettes } from '@crewlark/theme';
import type { PageLook } from './page';

export function declareLook({ language, scheme }: PageLook): void {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = scheme;
  document.documentElement.style.background = palettes[scheme].page;
}

export function declareTitle(title: string): void {
  document.title = `${title} · Crewlark`;
}

/** Has the browser ask before it closes or reloads the page, until the result is called. */
export function warnBeforeUnload(): () => void {
  const warn = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}
