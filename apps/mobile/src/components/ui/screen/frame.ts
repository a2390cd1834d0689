import { createContext, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** What a screen learns from its place in the app. */
export interface Frame {
  /** The way out of an inner screen. Screens without one get the large title. */
  exit?: { kind: 'back' | 'close'; onPress: () => void };
  /** The quiet line under the header. */
  status?: ReactNode;
  /** Where the toast goes, on the one screen that is to draw it. */
  toasts?: ReactNode;
  /** A tab bar below already keeps the screen clear of the home bar. */
  aboveTabBar?: boolean;
  /** It shares the window with another screen, so it keeps a phone's margins. */
  inPane?: boolean;
}

export const FrameContext = createContext<Frame>({});

/** The margins that a screen hands to a list which scrolls in its place. */
export const ContentInsetsContext = createContext<{
  column: StyleProp<ViewStyle>;
  bottom: number;
}>({ column: null, bottom: 0 });
