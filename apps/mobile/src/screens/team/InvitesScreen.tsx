import type { Invite } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { MemberAvatar } from '@/components/people/MemberAvatar';
import { useMemberNames } from '@/components/people/members';
import { Button, EmptyState, ListCard, ListRow, Screen, SectionHeader } from '@/components/ui';
import { joinDetails, useFormat, useTranslation } from '@/i18n';
import { formatInviteCode, InviteCard } from './InviteCard';
import { NewInviteSheet } from './NewInviteSheet';
import { useInvites } from './useInvites';

export function InvitesScreen(): ReactNode {
  const { t } = useTranslation();
  const { openInvites, closedInvites } = useInvites();
  const [isInviteOpen, setInviteOpen] = useState(false);
  return (
    <Screen
      title={t('nav.titles.Invites')}
      footer={
        <Button
          icon="person-add"
          label={t('team.invites.new')}
          onPress={() => setInviteOpen(true)}
        />
      }
    >
      {openInvites.map((invite) => (
        <InviteCard key={invite.id} invite={invite} />
      ))}
      {openInvites.length === 0 && (
        <EmptyState
          compact={closedInvites.length > 0}
          icon="mail-open"
          title={t('team.invites.empty.title')}
          hint={t('team.invites.empty.hint')}
        />
      )}
      {closedInvites.length > 0 && (
        <>
          <SectionHeader title={t('team.invites.closed')} />
          <ListCard>
            {closedInvites.map((invite) => (
              <ClosedInviteRow key={invite.id} invite={invite} />
            ))}
          </ListCard>
        </>
      )}
      {isInviteOpen && <NewInviteSheet onClose={() => setInviteOpen(false)} />}
    </Screen>
  );
}

function ClosedInviteRow({ invite }: { invite: Invite }): ReactNode {
  const { code, role, usedBy, updatedAt, expiresAt } = invite;
  const { t } = useTranslation();
  const format = useFormat();
  const names = useMemberNames();
  const date = format.shortDate(format.dayOf(usedBy ? updatedAt : expiresAt));
  return (
    <ListRow
      leading={<MemberAvatar memberId={usedBy} />}
      title={usedBy ? names.full(usedBy) : formatInviteCode(code)}
      subtitle={joinDetails(
        t(`common.roles.${role}`),
        t(usedBy ? 'team.joined' : 'team.invites.expired', { date }),
      )}
    />
  );
}
