import { useConfirm } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { type RefusedEntry, useReplica } from '@/store';

/** Returns a function that removes `entry`. It asks first if that would delete photos. */
export function useDismissRefusal(entry: RefusedEntry): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const replica = useReplica();

  return async () => {
    const isConfirmed =
      !entry.proof ||
      (await confirm({
        title: t('sync.discardPhotos.title'),
        message: t('sync.discardPhotos.message'),
        confirmLabel: t('proof.upload.discard'),
        danger: true,
      }));
    if (isConfirmed) replica.dismissRefusal(entry.changeId);
  };
}
