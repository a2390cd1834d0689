import { type ReactNode, useEffect, useRef } from 'react';
import { type ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Banner, IconButton, Screen, Stack } from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation';
import { useRow, useSession } from '@/store';
import { CommandBar, type CommandBarHandle } from './CommandBar';
import { CommandView } from './CommandView';
import { Examples } from './Examples';
import { IntroCard } from './IntroCard';
import { RecentCommands } from './RecentCommands';
import { LevelMeter } from './recording/LevelMeter';
import { RecorderBanner } from './recording/RecorderBanner';
import { useRecorder } from './recording/useRecorder';
import { SubmissionView } from './SubmissionView';
import { useSubmission } from './useSubmission';

const LARGE_BUTTON_MIN_WINDOW_HEIGHT = 760;

export function VoiceScreen({ params, setParams }: ScreenProps<'Voice'>): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const scrollView = useRef<ScrollView>(null);
  const commandBar = useRef<CommandBarHandle>(null);
  const hasSpeechServer = useSession().capabilities.speech;
  const command = useRow('voiceCommand', params.id);

  const showCommand = (id: string | undefined): void => setParams({ id });
  const { submission, submitRecording, submitTranscript, retrySubmission, clearSubmission } =
    useSubmission(showCommand);
  const recorder = useRecorder(submitRecording);
  const hasContent = !!(submission ?? command);

  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [submission, params.id, recorder.error]);

  function submitText(transcript: string): void {
    recorder.clearError();
    submitTranscript(transcript);
  }

  function closeCommand(): void {
    clearSubmission();
    showCommand(undefined);
  }

  const examples = <Examples onSelect={(text) => commandBar.current?.fillText(text)} />;

  return (
    <Screen
      title={t('voice.title')}
      scrollRef={scrollView}
      actions={
        hasContent && <IconButton icon="close" label={t('voice.close')} onPress={closeCommand} />
      }
      footer={
        <CommandBar
          ref={commandBar}
          recorder={hasSpeechServer ? recorder : undefined}
          isCompact={hasContent || height < LARGE_BUTTON_MIN_WINDOW_HEIGHT}
          onSubmit={submitText}
        />
      }
    >
      {recorder.isRecording && <LevelMeter audioRecorder={recorder.audioRecorder} />}
      {/* Hidden but mounted, so that a discarded recording keeps the answers on the cards. */}
      <Stack style={recorder.isRecording && styles.hidden}>
        {recorder.error && <RecorderBanner error={recorder.error} />}
        {submission && (
          <SubmissionView
            submission={submission}
            onCorrect={submitText}
            onRetry={retrySubmission}
          />
        )}
        {!submission && command && (
          <CommandView
            key={command.id}
            command={command}
            examples={examples}
            onCorrect={submitText}
          />
        )}
        {!hasContent && (
          <>
            <IntroCard />
            {!hasSpeechServer && (
              <Banner
                tone="blue"
                icon="keypad"
                title={t('voice.noSpeechServer.title')}
                message={t('voice.noSpeechServer.hint')}
              />
            )}
            {examples}
            <RecentCommands onSelect={showCommand} />
          </>
        )}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
