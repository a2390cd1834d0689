import type { haptics as phoneHaptics } from './haptics';

// Safari cannot vibrate, and other browsers complain if the user has not yet touched the page.
function vibrate(pattern: number[]): void {
  if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) navigator.vibrate(pattern);
}

export const haptics: typeof phoneHaptics = {
  tick: () => vibrate([10]),
  success: () => vibrate([10, 60, 20]),
};
