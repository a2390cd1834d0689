import { brand, radii, shadows } from '@crewlark/theme';
import { type ReactNode, useRef } from 'react';
import { Keyboard, Pressable } from 'react-native';
import { Gradient, Icon, makeStyles } from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { Recorder } from './useRecorder';

const HOLD_DELAY_MS = 200;
/** How far the finger may drift from the button without ending the recording. */
const RETENTION_OFFSET = 200;

interface Props {
  recorder: Recorder;
  size: 'large' | 'small';
}

/** Records while held. A tap, which is what a screen reader sends, starts or finishes instead. */
export function MicrophoneButton({ recorder, size }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isHeld = useRef(false);
  const { isRecording, finishRecording } = recorder;

  function startRecording(): void {
    Keyboard.dismiss();
    recorder.startRecording();
  }

  function handleHold(): void {
    isHeld.current = true;
    startRecording();
  }

  function handleRelease(): void {
    if (isHeld.current) finishRecording();
    isHeld.current = false;
  }

  return (
    <Pressable
      role="button"
      aria-label={t(isRecording ? 'voice.record.finish' : 'voice.record.hold')}
      accessibilityHint={isRecording ? undefined : t('voice.record.tapHint')}
      delayLongPress={HOLD_DELAY_MS}
      pressRetentionOffset={RETENTION_OFFSET}
      onPress={isRecording ? finishRecording : startRecording}
      onLongPress={handleHold}
      onPressOut={handleRelease}
      style={({ pressed }) => [
        styles.halo,
        styles[size],
        (pressed || isRecording) && styles.active,
      ]}
    >
      <Gradient shade="bright" style={styles.face}>
        <Icon
          name={isRecording ? 'stop' : 'mic'}
          size={size === 'large' ? 32 : 24}
          color="onFill"
        />
      </Gradient>
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  halo: {
    borderRadius: radii.round,
    backgroundColor: colors.tones.blue.tint,
    outlineColor: brand.blue,
    userSelect: 'none',
  },
  large: { width: 92, height: 92, padding: 10 },
  small: { width: 64, height: 64, padding: 6 },
  active: { transform: [{ scale: 1.1 }], backgroundColor: colors.tones.green.tint },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    boxShadow: shadows.glow,
    pointerEvents: 'none',
  },
}));
