import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { OverlayProps } from './Overlay';

/**
 * iOS drops a Modal, share sheet or camera that is requested while another Modal is open or closing.
 * A window overlay presents no view controller, so those can follow it immediately. It stays above
 * them, so close it first.
 */
export function Overlay({ onRequestClose, children }: OverlayProps): ReactNode {
  const [coveredInput] = useState(() => TextInput.State.currentlyFocusedInput());
  useEffect(() => TextInput.State.blurTextInput(coveredInput), [coveredInput]);

  // Touches bubble through the React tree. The outer view stops them before an ancestor Pressable,
  // as Modal does. A responder inside the overlay would block its scroll views.
  return (
    <View onStartShouldSetResponder={() => true} style={styles.touchBoundary}>
      <FullWindowOverlay>
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onRequestClose}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </View>
      </FullWindowOverlay>
    </View>
  );
}

const styles = StyleSheet.create({ touchBoundary: { position: 'absolute' } });
