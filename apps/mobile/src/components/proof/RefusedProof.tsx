import type { ReactNode } from 'react';
import { useDismissRefusal } from '@/components/changes/useDismissRefusal';
import { useFailureWords } from '@/components/changes/useFailureWords';
import { Banner, Button, Row, Stack, useToast } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { type ProofEntry, type RefusedEntry, type Rejection, useReplica } from '@/store';
import { PhotoRow } from './PhotoRow';
import { useObstacle } from './useObstacle';

interface Props {
  entry: RefusedEntry & ProofEntry;
  /** Called after the entry's photos have been restored to a draft. */
  onReopened?: () => void;
}

/** An upload that the server refused: the reason, with Retry and Discard actions. */
export function RefusedProof({ entry, onReopened }: Props): ReactNode {
  const { t } = useTranslation();
  const replica = useReplica();
  const describeFailure = useFailureWords();
  const discardPhotos = useDismissRefusal(entry);
  const toast = useToast();
  const obstacle = useObstacle(entry.proof.taskId);

  function describeRefusal(refusal: Rejection): string {
    if (refusal.code === 'too_large') return t('proof.upload.tooLarge');
    const isFileError = ['invalid', 'unsupported_format'].includes(refusal.code);
    return isFileError && !refusal.details?.reason
      ? t('proof.upload.unreadable')
      : describeFailure(refusal);
  }

  const reopenDraft = (): Promise<void> =>
    replica.proofs.drafts
      .reopen(entry)
      .then(onReopened, () => toast({ tone: 'red', message: t('proof.errors.unsaved.message') }));

  return (
    <Stack>
      <PhotoRow photos={entry.proof.fileRefs.map((fileRef) => ({ fileRef }))} />
      <Banner
        tone="red"
        title={t('proof.upload.refused')}
        message={describeRefusal(entry.refusal)}
      />
      <Row wrap>
        <Button
          grow
          variant="secondary"
          label={t('proof.upload.discard')}
          onPress={discardPhotos}
        />
        {(!obstacle || obstacle === 'unfinished') && (
          <Button grow label={t('common.retry')} onPress={reopenDraft} />
        )}
      </Row>
    </Stack>
  );
}
