import { limits } from '@crewlark/core';
import { radii } from '@crewlark/theme';
import type { AudioRecorder } from 'expo-audio';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gradient, Pill, Stack, Text } from '@/components/ui';
import { formatTimer, useTranslation } from '@/i18n';
import { Waveform } from './Waveform';

const SAMPLE_INTERVAL_MS = 80;
const BAR_COUNT = 29;
const SILENCE_DB = -55;
const COUNTDOWN_SECONDS = 10;

/** Maps `SILENCE_DB` to 0 and 0 dBFS to 1. */
const toLevel = (decibels: number): number => Math.min(Math.max(1 - decibels / SILENCE_DB, 0), 1);

/** The recent input levels and the elapsed time. Mount it only while `audioRecorder` records. */
export function LevelMeter({ audioRecorder }: { audioRecorder: AudioRecorder }): ReactNode {
  const { t } = useTranslation();
  const [levels, setLevels] = useState(() => Array<number>(BAR_COUNT).fill(0));
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    const interval = setInterval(() => {
      const { metering = SILENCE_DB, durationMillis } = audioRecorder.getStatus();
      setLevels((previous) => [...previous.slice(1), toLevel(metering)]);
      setElapsedSeconds(Math.min(Math.floor(durationMillis / 1000), limits.recordingSeconds));
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [audioRecorder]);

  const remainingSeconds = limits.recordingSeconds - elapsedSeconds;
  const timerLabel =
    remainingSeconds <= COUNTDOWN_SECONDS
      ? t('voice.record.secondsLeft', { count: remainingSeconds })
      : `${formatTimer(elapsedSeconds)} / ${formatTimer(limits.recordingSeconds)}`;

  return (
    <Gradient shade="deep" style={styles.card}>
      <Text role="alert" variant="title" color="onFill" align="center">
        {t('voice.record.listening')}
      </Text>
      <Waveform levels={levels} height={104} />
      <Stack role="timer" align="center">
        <Pill tone="onFill" icon="time" label={timerLabel} />
      </Stack>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: 24, padding: 24, borderRadius: radii.sheet },
});
