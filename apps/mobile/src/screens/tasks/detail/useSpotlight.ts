import { type RefObject, useMemo, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';
import { useReducedMotion } from '@/components/ui';

const ROOM_ABOVE = 96;

export interface Spotlight {
  /** The row that was last shown. */
  id: string | undefined;
  /** Rows hand in their views, for `show` to find. */
  register: (id: string, view: View | null) => void;
  show: (id: string) => void;
}

/** Scrolls a screen to one of its rows, which marks itself. */
export function useSpotlight(): { scrollRef: RefObject<ScrollView | null>; spotlight: Spotlight } {
  const scrollRef = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const [views] = useState(() => new Map<string, View | null>());
  const [shownId, setShownId] = useState<string>();

  const spotlight = useMemo(
    (): Spotlight => ({
      id: shownId,
      register: (id, view) => void views.set(id, view),
      show(id) {
        // React Native's types leave out this method, which phones and browsers both have.
        const scroll = scrollRef.current as ScrollView & { getInnerViewRef(): View };
        setShownId(id);
        views.get(id)?.measureLayout(scroll.getInnerViewRef(), (_, top) => {
          scroll.scrollTo({ y: Math.max(top - ROOM_ABOVE, 0), animated });
        });
      },
    }),
    [animated, shownId, views],
  );
  return { scrollRef, spotlight };
}
