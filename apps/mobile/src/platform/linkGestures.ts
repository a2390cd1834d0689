import type { View } from 'react-native';

/** A ref for a view whose links are swiped and held. Phones leave those gestures to the app. */
export const claimLinkGestures: (view: View | null) => void = () => undefined;
