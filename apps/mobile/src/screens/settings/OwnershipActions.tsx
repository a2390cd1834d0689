import { type ReactNode, useState } from 'react';
import { useActiveMembers } from '@/components/people/members';
import { useTransferOwnership } from '@/components/people/useTransferOwnership';
import { Avatar, ListCard, ListRow, OptionSheet } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { DeleteWorkspaceSheet } from './DeleteWorkspaceSheet';

export function OwnershipActions(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const transferOwnership = useTransferOwnership();
  const candidates = useActiveMembers().filter(({ role }) => role !== 'owner');
  const [openSheet, setOpenSheet] = useState<'transfer' | 'delete'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  async function selectOwner(memberId: string): Promise<void> {
    // The previous owner is no longer permitted to open this screen.
    if (await transferOwnership(memberId)) nav.back();
  }

  return (
    <>
      <ListCard>
        {candidates.length > 0 && (
          <ListRow
            icon="key"
            tone="neutral"
            title={t('team.transfer.action')}
            subtitle={t('team.transfer.hint')}
            onPress={() => setOpenSheet('transfer')}
          />
        )}
        <ListRow
          icon="trash"
          danger
          title={t('settings.deleteWorkspace.action')}
          chevron={false}
          onPress={() => setOpenSheet('delete')}
        />
      </ListCard>
      <OptionSheet
        open={openSheet === 'transfer'}
        label={t('team.transfer.choose')}
        options={candidates.map(({ id, displayName, role }) => ({
          value: id,
          label: displayName,
          hint: t(`common.roles.${role}`),
          leading: <Avatar name={displayName} />,
        }))}
        value={undefined}
        onChange={selectOwner}
        onClose={closeSheet}
      />
      {openSheet === 'delete' && <DeleteWorkspaceSheet onClose={closeSheet} />}
    </>
  );
}
