import type { ReactNode } from 'react';
import { Modal } from 'react-native';

export interface OverlayProps {
  label: string;
  /** Escape, Android's Back, or VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Draws over the whole window, and keeps focus inside. */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onRequestClose()}
    >
      {children}
    </Modal>
  );
}
