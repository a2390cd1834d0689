import { limits, type PhotoSource, startSteps, type Task } from '@crewlark/core';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { useCommit } from '@/components/changes/useCommit';
import { Banner, Button } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { haptics } from '@/platform/haptics';
import { useReplica } from '@/store';
import { DraftPhotos } from './DraftPhotos';
import { ProofPage } from './ProofPage';
import { useCameraAccess } from './useCameraAccess';
import { useDraft } from './useDraft';
import { Viewfinder } from './Viewfinder';

/** Taking the photos. The library is offered only where the camera cannot be used. */
export function Capture({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const { drafts } = useReplica().proofs;
  const commit = useCommit();
  const [access, readAccess] = useCameraAccess();
  const { draft, busy, mishap, pick, remove } = useDraft(task.id);
  if (!draft || !access) return <ProofPage task={task}>{null}</ProofPage>;

  const count = draft.photos.length;
  const usual: PhotoSource = access === 'usable' ? 'camera' : 'library';
  const icon = usual === 'camera' ? 'camera' : 'images';
  const fill = (place: number, source: PhotoSource = usual): void =>
    void pick(source, place).then(readAccess);

  const send = (): void => {
    if (commit(startSteps(task)).status === 'refused') return;
    haptics.success();
    void drafts.send(draft);
  };

  return (
    <ProofPage
      task={task}
      footer={
        count === 0 ? (
          <Button
            icon={icon}
            label={t(`proof.capture.${usual}`)}
            busy={busy}
            onPress={() => fill(0)}
          />
        ) : (
          <Button
            icon="paper-plane"
            label={t('proof.capture.send', { count })}
            disabled={busy}
            onPress={send}
          />
        )
      }
    >
      {access === 'denied' && <CameraDenied />}
      {mishap && (
        <Banner
          tone="red"
          title={t(`proof.mishap.${mishap}.title`)}
          message={t(`proof.mishap.${mishap}.message`)}
          action={
            mishap === 'unopened' && count < limits.photosPerProof
              ? { label: t('proof.capture.library'), onPress: () => fill(count, 'library') }
              : undefined
          }
        />
      )}
      {count === 0 ? (
        <Viewfinder icon={icon} onPress={() => fill(0)} />
      ) : (
        <DraftPhotos photos={draft.photos} source={usual} onRetake={fill} onRemove={remove} />
      )}
      {count > 0 && count < limits.photosPerProof && (
        <Button
          variant="dashed"
          icon="add"
          label={t('proof.capture.add')}
          busy={busy}
          onPress={() => fill(count)}
        />
      )}
    </ProofPage>
  );
}

function CameraDenied(): ReactNode {
  const { t } = useTranslation();
  const onPhone = Platform.OS !== 'web';
  return (
    <Banner
      tone="amber"
      icon="videocam-off"
      title={t('proof.capture.denied')}
      message={t(onPhone ? 'proof.capture.deniedOnPhone' : 'proof.capture.deniedInBrowser')}
      action={
        onPhone
          ? { label: t('proof.capture.settings'), onPress: () => void Linking.openSettings() }
          : undefined
      }
    />
  );
}
