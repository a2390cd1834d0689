import { measures, radii, shadows } from '@crewlark/theme';
import { type ReactNode, useMemo, useState } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  PanResponder,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from '@/platform/Overlay';
import { nativeDriver, useEntrance } from '../theme/motion';
import { makeStyles } from '../theme/theme';
import { useWide } from '../theme/useWide';
import { OverlayToastOutlet } from './ToastOutlet';

const DISMISS_DISTANCE = 80;

interface Props {
  label: string;
  onClose: () => void;
  /** On phones, dragging it down closes the sheet. */
  header?: ReactNode;
  children: ReactNode;
}

/** The scrim and the panel under every sheet and dialog. */
export function SheetSurface({ label, onClose, header, children }: Props): ReactNode {
  const styles = useStyles();
  const wide = useWide();
  const insets = useSafeAreaInsets();
  const entrance = useEntrance();
  const [dragOffset] = useState(() => new Animated.Value(0));
  const [translateY] = useState(() =>
    Animated.add(dragOffset, entrance.interpolate({ inputRange: [0, 1], outputRange: [48, 0] })),
  );
  const panResponder = useMemo(
    () =>
      PanResponder.create({
        // `Overlay` claims every unclaimed touch at its start, and descendants cannot claim it later.
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => dragOffset.setValue(Math.max(dy, 0)),
        onPanResponderTerminationRequest: () => false,
        onPanResponderEnd(_, { dy }) {
          if (dy > DISMISS_DISTANCE) onClose();
          Animated.spring(dragOffset, {
            toValue: 0,
            bounciness: 0,
            useNativeDriver: nativeDriver,
          }).start();
        },
      }),
    [dragOffset, onClose],
  );

  return (
    <Overlay label={label} onRequestClose={onClose}>
      <Animated.View style={[styles.scrim, { opacity: entrance }]} />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset that the panel is padded by.
        keyboardVerticalOffset={wide ? 0 : -insets.bottom}
        style={styles.window}
      >
        <View style={[styles.stage, wide && styles.wideStage, { paddingTop: insets.top + 24 }]}>
          <Animated.View
            style={[
              styles.panel,
              wide ? styles.dialog : { paddingBottom: insets.bottom },
              { transform: [{ translateY }] },
            ]}
          >
            <View {...(!wide && panResponder.panHandlers)}>
              {!wide && <View style={styles.grip} />}
              {header}
            </View>
            {children}
          </Animated.View>
          {/* After the panel, so that focus starts inside the panel. */}
          <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={styles.outside} />
        </View>
      </KeyboardAvoidingView>
      <OverlayToastOutlet />
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  outside: { ...StyleSheet.absoluteFill, cursor: 'auto' },
  window: { flex: 1 },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  wideStage: { justifyContent: 'center', paddingBottom: 24 },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: measures.readable,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  dialog: { maxWidth: measures.dialog, padding: 8, paddingTop: 16, borderRadius: radii.sheet },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 8,
    borderRadius: radii.round,
    backgroundColor: colors.fieldOutline,
  },
}));
