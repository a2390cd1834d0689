import { limits } from '@crewlark/core';
import { useIsFocused } from '@react-navigation/native';
import {
  type AudioRecorder,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { haptics } from '@/platform/haptics';
import { deleteRecording } from '@/platform/recordingFile';

// LOW_QUALITY would record AMR in a 3gp file on Android, which the server does not accept.
const recordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};
const MIN_DURATION_MS = 400;

export type RecorderError = 'denied' | 'unavailable' | 'tooShort';

export interface Recorder {
  audioRecorder: AudioRecorder;
  isRecording: boolean;
  error: RecorderError | undefined;
  clearError: () => void;
  startRecording: () => void;
  /** Stops and passes the file to `onRecorded`. */
  finishRecording: () => void;
  discardRecording: () => void;
}

/** On Android every request pauses the activity, even if already granted, which can end the press. */
async function ensureMicrophonePermission(): Promise<boolean> {
  const current = await getRecordingPermissionsAsync();
  return current.granted || (await requestRecordingPermissionsAsync()).granted;
}

/** Records one clip at a time, for at most `limits.recordingSeconds`. `onRecorded` owns the file. */
export function useRecorder(onRecorded: (uri: string) => void): Recorder {
  const audioRecorder = useAudioRecorder(recordingOptions);
  const isFocused = useIsFocused();
  const [isRecording, setIsRecording] = useState(false);
  const [error, setError] = useState<RecorderError>();
  // Resolves to whether the microphone opened. The button can be released before it resolves.
  const pendingStart = useRef<Promise<boolean>>(undefined);

  async function openMicrophone(): Promise<boolean> {
    try {
      const granted = await ensureMicrophonePermission();
      setError(granted ? undefined : 'denied');
      if (!granted) return false;
      // iOS mutes haptics while it records.
      haptics.tick();
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      // Without the options, iOS reuses the previous file, which a retry may still need.
      await audioRecorder.prepareToRecordAsync(recordingOptions);
      audioRecorder.record();
      setIsRecording(true);
      return true;
    } catch {
      setError('unavailable');
      return false;
    }
  }

  async function startRecording(): Promise<void> {
    if (isRecording || pendingStart.current) return;
    pendingStart.current = openMicrophone();
    if (!(await pendingStart.current)) pendingStart.current = undefined;
  }

  async function stopRecording(handleFile: (uri: string) => void): Promise<void> {
    const hasStarted = pendingStart.current;
    pendingStart.current = undefined;
    if (!(await hasStarted)) return;
    try {
      const { durationMillis } = audioRecorder.getStatus();
      await audioRecorder.stop();
      const { uri } = audioRecorder;
      if (uri && durationMillis >= MIN_DURATION_MS) return handleFile(uri);
      if (uri) deleteRecording(uri);
      setError('tooShort');
    } catch {
      setError('unavailable');
    } finally {
      setIsRecording(false);
      await setAudioModeAsync({ allowsRecording: false });
    }
  }

  const finishRecording = (): void => void stopRecording(onRecorded);
  const discardRecording = (): void => void stopRecording(deleteRecording);
  const finishFromEffect = useEffectEvent(finishRecording);
  const discardFromEffect = useEffectEvent(discardRecording);

  useEffect(() => {
    if (!isRecording) return;
    const timeout = setTimeout(() => finishFromEffect(), limits.recordingSeconds * 1000);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') finishFromEffect();
    });
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [isRecording]);

  // Closes the microphone when the screen loses focus or unmounts.
  useEffect(() => () => discardFromEffect(), [isFocused]);

  return {
    audioRecorder,
    isRecording,
    error,
    clearError: () => setError(undefined),
    startRecording: () => void startRecording(),
    finishRecording,
    discardRecording,
  };
}
