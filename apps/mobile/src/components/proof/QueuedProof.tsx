import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, ProgressBar, Stack } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { type ProofEntry, useReplica, useUploadProgress } from '@/store';
import { PhotoRow } from './PhotoRow';

/** Photos in the outbox, and how their upload is going. */
export function QueuedProof({ entry }: { entry: ProofEntry }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const replica = useReplica();
  const progress = useUploadProgress(entry.changeId);

  function tryNow(): void {
    replica.proofs.uploader.endPauses();
    void replica.sync();
  }

  return (
    <Stack>
      <PhotoRow photos={entry.proof.fileRefs.map((fileRef) => ({ fileRef }))} />
      {typeof progress === 'number' ? (
        <Banner
          tone="blue"
          icon="cloud-upload"
          title={t('proof.upload.sending')}
          note={format.percent(progress)}
        >
          <Stack style={styles.bar}>
            <ProgressBar variant="solid" value={progress} label={t('proof.upload.sending')} />
          </Stack>
        </Banner>
      ) : (
        <Banner
          tone="amber"
          icon="cloud-offline"
          title={t('proof.upload.waiting')}
          message={t(`proof.upload.${progress}Hint`)}
          action={
            progress === 'trouble'
              ? { label: t('proof.upload.now'), icon: 'refresh', onPress: tryNow }
              : undefined
          }
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ bar: { paddingVertical: 4 } });
