import type { ReactNode } from 'react';
import { useFailureWords } from '@/components/changes/useFailureWords';
import { Banner, Button, Row, Stack, useConfirm, useToast } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { type ProofEntry, type RefusedEntry, type Rejection, useReplica } from '@/store';
import { PhotoRow } from './PhotoRow';
import { useObstacle } from './useObstacle';

interface Props {
  entry: RefusedEntry & ProofEntry;
  /** Its photos are a draft again. */
  onReopened?: () => void;
}

/** Photos that the server would not take: why, and the choice to try again or let them go. */
export function RefusedProof({ entry, onReopened }: Props): ReactNode {
  const { t } = useTranslation();
  const replica = useReplica();
  const word = useFailureWords();
  const confirm = useConfirm();
  const toast = useToast();
  const obstacle = useObstacle(entry.proof.taskId);

  function explain(refusal: Rejection): string {
    if (refusal.code === 'too_large') return t('proof.upload.tooLarge');
    const isAboutFiles = ['invalid', 'unsupported_format'].includes(refusal.code);
    return isAboutFiles && !refusal.details?.reason ? t('proof.upload.unreadable') : word(refusal);
  }

  async function discard(): Promise<void> {
    const confirmed = await confirm({
      title: t('sync.discardPhotos.title'),
      message: t('sync.discardPhotos.message'),
      confirmLabel: t('proof.upload.discard'),
      danger: true,
    });
    if (confirmed) replica.dismissRefusal(entry.changeId);
  }

  const reopen = (): Promise<void> =>
    replica.proofs.drafts
      .reopen(entry)
      .then(onReopened, () => toast({ tone: 'red', message: t('proof.mishap.unsaved.message') }));

  return (
    <Stack>
      <PhotoRow photos={entry.proof.fileRefs.map((fileRef) => ({ fileRef }))} />
      <Banner tone="red" title={t('proof.upload.refused')} message={explain(entry.refusal)} />
      <Row wrap>
        <Button grow variant="secondary" label={t('proof.upload.discard')} onPress={discard} />
        {(!obstacle || obstacle === 'unfinished') && (
          <Button grow label={t('common.retry')} onPress={reopen} />
        )}
      </Row>
    </Stack>
  );
}
