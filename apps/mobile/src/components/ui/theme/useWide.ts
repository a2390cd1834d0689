import { measures } from '@crewlark/theme';
import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isWide = (): boolean => Dimensions.get('window').width >= measures.wide;

/** Whether the window has room for the side bar. */
export const useWide = (): boolean => useSyncExternalStore(subscribe, isWide);
