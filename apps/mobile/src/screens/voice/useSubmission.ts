import { type Instant, limits } from '@crewlark/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFailureWords } from '@/components/changes/useFailureWords';
import { useFormat, useTranslation } from '@/i18n';
import { deleteRecording, getRecordingPart } from '@/platform/recordingFile';
import { failureOf, parseCommand, transcribeRecording, useReplica } from '@/store';

/** A command on its way to the server. A recording is transcribed first, then parsed. */
export type Submission = {
  /** Relative dates resolve against this time, also on a later retry. */
  spokenAt: Instant;
  error?: { message: string; isRetryable: boolean };
} & (
  | { recordingUri: string; transcript?: undefined }
  | { recordingUri?: undefined; transcript: string }
);

interface SubmissionControls {
  submission: Submission | undefined;
  submitRecording: (recordingUri: string) => void;
  submitTranscript: (transcript: string) => void;
  retrySubmission: () => void;
  clearSubmission: () => void;
}

/** Runs one submission at a time. A newer submission discards the result of an older one. */
export function useSubmission(onParsed: (commandId: string) => void): SubmissionControls {
  const { t } = useTranslation();
  const { language } = useFormat();
  const replica = useReplica();
  const formatFailure = useFailureWords();
  const [submission, setSubmission] = useState<Submission>();

  /** Resolves to the next state of `current`, which is undefined once it is parsed. */
  const advanceSubmission = useEffectEvent(
    async (current: Submission, signal: AbortSignal): Promise<Submission | undefined> => {
      const { spokenAt } = current;
      try {
        if (current.transcript === undefined) {
          const audio = await getRecordingPart(current.recordingUri);
          const transcript = await transcribeRecording(replica, audio, language);
          if (transcript) return { spokenAt, transcript };
          return { ...current, error: { message: t('voice.noSpeech'), isRetryable: false } };
        }
        const { transcript } = current;
        const commandId = await parseCommand(replica, { transcript, language, spokenAt });
        if (!signal.aborted) onParsed(commandId);
        return undefined;
      } catch (error) {
        const message = formatFailure(failureOf(error));
        return { ...current, error: { message, isRetryable: true } };
      }
    },
  );

  useEffect(() => {
    if (!submission || submission.error) return;
    const controller = new AbortController();
    void advanceSubmission(submission, controller.signal).then((nextSubmission) => {
      if (!controller.signal.aborted) setSubmission(nextSubmission);
    });
    return () => controller.abort();
  }, [submission]);

  // The file is kept only while a retry may need it.
  const recordingUri = submission?.recordingUri;
  useEffect(() => {
    if (recordingUri) return () => deleteRecording(recordingUri);
  }, [recordingUri]);

  function submitTranscript(transcript: string): void {
    const error =
      transcript.length > limits.transcript
        ? { message: t('voice.tooLong', { limit: limits.transcript }), isRetryable: false }
        : undefined;
    setSubmission({ spokenAt: replica.editor.now(), transcript, error });
  }

  return {
    submission,
    submitTranscript,
    submitRecording: (uri) => setSubmission({ spokenAt: replica.editor.now(), recordingUri: uri }),
    retrySubmission: () => setSubmission(submission && { ...submission, error: undefined }),
    clearSubmission: () => setSubmission(undefined),
  };
}
