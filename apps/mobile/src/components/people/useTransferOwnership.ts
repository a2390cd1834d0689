import { editRow } from '@crewlark/core';
import { useCommit } from '@/components/changes/useCommit';
import { useConfirm } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useWorkspace } from '@/store';
import { useMemberNames } from './members';

/** The returned function asks for confirmation, and resolves to whether `memberId` became owner. */
export function useTransferOwnership(): (memberId: string) => Promise<boolean> {
  const { t } = useTranslation();
  const commit = useCommit();
  const confirm = useConfirm();
  const names = useMemberNames();
  const workspace = useWorkspace();

  return async (memberId) => {
    const name = names.full(memberId);
    const isConfirmed = await confirm({
      title: t('team.transfer.title', { name }),
      message: t('team.transfer.message'),
      confirmLabel: t('team.transfer.confirm'),
      icon: 'key',
      danger: true,
    });
    if (!isConfirmed) return false;
    const step = editRow('workspace', workspace.id, { ownerId: memberId });
    return commit(step, { done: t('team.transfer.done', { name }) }).status === 'applied';
  };
}
