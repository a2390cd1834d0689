import type { View } from 'react-native';

const prevent = (event: Event): void => event.preventDefault();

/** A browser would drag a link that is swiped with a mouse, and Safari preview one that is held. */
export function claimLinkGestures(view: View | null): void {
  if (!(view instanceof HTMLElement)) return;
  view.addEventListener('dragstart', prevent);
  view.style.setProperty('-webkit-touch-callout', 'none');
}
