import type { Tone } from '@crewlark/theme';
import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { IconName } from '../content/Icon';

interface Toast {
  message: string;
  /** Green unless said. */
  tone?: Tone;
  icon?: IconName;
  /** Such as Undo. A line counts down the time left to press it. */
  action?: { label: string; onPress: () => void };
  /** In milliseconds. */
  duration?: number;
}

export interface ShownToast extends Toast {
  shownAt: number;
  duration: number;
  dismiss: () => void;
}

type ShowToast = (toast: Toast | string) => void;

const ShowToastContext = createContext<ShowToast | null>(null);
export const ShownToastContext = createContext<ShownToast | null>(null);

/** Shows one toast at a time, which follows the user from screen to screen. */
export function useToast(): ShowToast {
  const show = use(ShowToastContext);
  if (!show) throw new Error('useToast needs a KitProvider');
  return show;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [shown, setShown] = useState<ShownToast | null>(null);

  const show = useCallback<ShowToast>((given) => {
    const toast = typeof given === 'string' ? { message: given } : given;
    AccessibilityInfo.announceForAccessibility(toast.message);
    setShown({
      ...toast,
      shownAt: Date.now(),
      duration: toast.duration ?? (toast.action || toast.tone === 'red' ? 5000 : 3000),
      dismiss: () => setShown(null),
    });
  }, []);

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(shown.dismiss, shown.duration);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <ShowToastContext value={show}>
      <ShownToastContext value={shown}>{children}</ShownToastContext>
    </ShowToastContext>
  );
}
