import { type CSSProperties, type ReactNode, useLayoutEffect, useRef } from 'react';

const style: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
  outline: 'none',
};

/**
 * Takes focus when a link opens it by keyboard, and returns focus to that link on unmount. Without
 * it, Tab would reach a detail pane only after every row of its list.
 */
export function FocusRegion({ children }: { children: ReactNode }): ReactNode {
  const regionRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    const region = regionRef.current;
    const link = document.querySelector<HTMLElement>('a:focus-visible');
    if (!region || !link) return;
    region.focus();
    return () => {
      if (region.contains(document.activeElement)) link.focus();
    };
  }, []);

  return (
    <div ref={regionRef} tabIndex={-1} style={style}>
      {children}
    </div>
  );
}
