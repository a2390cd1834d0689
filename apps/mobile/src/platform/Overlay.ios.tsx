import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { OverlayProps } from './Overlay';

/**
 * iOS drops a Modal, share sheet or camera that is asked for while another Modal is open or closing.
 * A window overlay presents no view controller, so anything may follow it at once.
 */
export function Overlay({ onRequestClose, children }: OverlayProps): ReactNode {
  const [coveredInput] = useState(() => TextInput.State.currentlyFocusedInput());
  useEffect(() => TextInput.State.blurTextInput(coveredInput), [coveredInput]);

  return (
    <FullWindowOverlay>
      <View aria-modal onAccessibilityEscape={onRequestClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
