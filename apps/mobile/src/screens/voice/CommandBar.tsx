import { measures } from '@crewlark/theme';
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native';
import { Button, IconButton, Input, Stack, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { MicrophoneButton } from './recording/MicrophoneButton';
import type { Recorder } from './recording/useRecorder';

export interface CommandBarHandle {
  /** Puts `text` into the input and focuses it. */
  fillText: (text: string) => void;
}

interface Props {
  ref: Ref<CommandBarHandle>;
  /** Undefined hides the microphone. */
  recorder: Recorder | undefined;
  /** Puts the microphone beside the input instead of above it. */
  isCompact: boolean;
  onSubmit: (transcript: string) => void;
}

export function CommandBar({ ref, recorder, isCompact, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const transcript = text.trim();

  useImperativeHandle(ref, () => ({
    fillText(newText) {
      setText(newText);
      input.current?.focus();
    },
  }));

  function submitText(): void {
    if (!transcript) return;
    Keyboard.dismiss();
    setText('');
    onSubmit(transcript);
  }

  return (
    <View style={isCompact ? styles.compact : styles.stacked}>
      {recorder && (
        <Stack gap={4} align="center">
          <MicrophoneButton recorder={recorder} size={isCompact ? 'small' : 'large'} />
          {!isCompact && (
            <Text variant="caption" color="quiet" align="center">
              {t(recorder.isRecording ? 'voice.record.finishCaption' : 'voice.record.holdCaption')}
            </Text>
          )}
        </Stack>
      )}
      <View style={[styles.field, isCompact && styles.grow]}>
        {recorder?.isRecording ? (
          <Button
            variant="secondary"
            icon="trash-outline"
            label={t('voice.record.discard')}
            onPress={recorder.discardRecording}
          />
        ) : (
          <Input
            ref={input}
            label={t('voice.input.label')}
            placeholder={t(recorder ? 'voice.input.placeholder' : 'voice.input.label')}
            value={text}
            autoComplete="off"
            enterKeyHint="send"
            onChangeText={setText}
            onSubmitEditing={submitText}
            trailing={
              !!transcript && (
                <IconButton
                  icon="arrow-up"
                  variant="blue"
                  label={t('voice.input.send')}
                  onPress={submitText}
                />
              )
            }
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: 12 },
  compact: { flexDirection: 'row-reverse', alignItems: 'center', gap: 12 },
  field: { minHeight: measures.control },
  grow: { flex: 1 },
});
