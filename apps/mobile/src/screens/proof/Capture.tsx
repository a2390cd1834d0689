import { limits, type PhotoSource, startSteps, type Task } from '@crewlark/core';
import type { ReactNode } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import { PermissionBanner } from '@/components/PermissionBanner';
import { Banner, Button } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { haptics } from '@/platform/haptics';
import { useReplica } from '@/store';
import { DraftPhotos } from './DraftPhotos';
import { ProofPage } from './ProofPage';
import { useCameraAccess } from './useCameraAccess';
import { useDraft } from './useDraft';
import { Viewfinder } from './Viewfinder';

/** The capture step. Offers the photo library only if the camera is denied or unavailable. */
export function Capture({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const { drafts } = useReplica().proofs;
  const commit = useCommit();
  const [access, refreshAccess] = useCameraAccess();
  const { draft, busy, error, pickPhoto, removePhoto } = useDraft(task.id);
  if (!draft || !access) return <ProofPage task={task}>{null}</ProofPage>;

  const photoCount = draft.photos.length;
  const defaultSource: PhotoSource = access === 'usable' ? 'camera' : 'library';
  const icon = defaultSource === 'camera' ? 'camera' : 'images';
  const openPicker = (index: number, source: PhotoSource = defaultSource): void =>
    void pickPhoto(source, index).then(refreshAccess);

  const sendProof = (): void => {
    if (commit(startSteps(task)).status === 'refused') return;
    haptics.success();
    void drafts.send(draft);
  };

  return (
    <ProofPage
      task={task}
      footer={
        photoCount === 0 ? (
          <Button
            icon={icon}
            label={t(`proof.capture.${defaultSource}`)}
            busy={busy}
            onPress={() => openPicker(0)}
          />
        ) : (
          <Button
            icon="paper-plane"
            label={t('proof.capture.send', { count: photoCount })}
            disabled={busy}
            onPress={sendProof}
          />
        )
      }
    >
      {!!task.reviewComment && (
        <Banner
          tone="neutral"
          icon="chatbubble"
          title={t('proof.capture.rejectionReason')}
          message={task.reviewComment}
        />
      )}
      {access === 'denied' && photoCount === 0 && <PermissionBanner permission="camera" />}
      {error && (
        <Banner
          tone="red"
          title={t(`proof.errors.${error}.title`)}
          message={t(`proof.errors.${error}.message`)}
          action={
            error === 'unopened' && photoCount < limits.photosPerProof
              ? {
                  label: t('proof.capture.library'),
                  onPress: () => openPicker(photoCount, 'library'),
                }
              : undefined
          }
        />
      )}
      {photoCount === 0 ? (
        <Viewfinder icon={icon} onPress={() => openPicker(0)} />
      ) : (
        <DraftPhotos
          photos={draft.photos}
          source={defaultSource}
          onRetake={openPicker}
          onRemove={removePhoto}
        />
      )}
      {photoCount > 0 && photoCount < limits.photosPerProof && (
        <Button
          variant="dashed"
          icon="add"
          label={t('proof.capture.add')}
          busy={busy}
          onPress={() => openPicker(photoCount)}
        />
      )}
    </ProofPage>
  );
}
