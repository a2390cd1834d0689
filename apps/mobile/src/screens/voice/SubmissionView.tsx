import type { ReactNode } from 'react';
import { Banner, Button, LoadingState, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { Transcript } from './Transcript';
import type { Submission } from './useSubmission';

interface Props {
  submission: Submission;
  onCorrect: (transcript: string) => void;
  onRetry: () => void;
}

/** A command that the server has not answered yet, or that failed to reach it. */
export function SubmissionView({ submission, onCorrect, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const { transcript, error } = submission;
  return (
    <>
      {transcript === undefined ? (
        <Text variant="heading" weight="medium" color="quiet">
          {t(error ? 'voice.recording' : 'voice.transcribing')}
        </Text>
      ) : (
        <Transcript text={transcript} onCorrect={error && onCorrect} />
      )}
      {error ? <Banner tone="red" title={error.message} /> : <LoadingState cards={1} />}
      {error?.isRetryable && (
        <Button variant="tinted" icon="refresh" label={t('common.retry')} onPress={onRetry} />
      )}
    </>
  );
}
