import type { ReactNode } from 'react';

/** Only browsers move keyboard focus: see FocusRegion.web.tsx. */
export function FocusRegion({ children }: { children: ReactNode }): ReactNode {
  return children;
}
