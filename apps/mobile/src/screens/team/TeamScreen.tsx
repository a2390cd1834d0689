import { fold, type Member, roles } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import {
  EmptyState,
  Fab,
  ListCard,
  ListRow,
  NoMatchState,
  Screen,
  SearchField,
  SectionedList,
} from '@/components/ui';
import { useTranslation } from '@/i18n';
import { type ScreenProps, useNav } from '@/navigation';
import { useMay, useMembers } from '@/store';
import { MemberCard } from './MemberCard';
import { NewInviteSheet } from './NewInviteSheet';
import { useInvites } from './useInvites';

const MIN_MEMBERS_FOR_SEARCH = 9;

const compareMembers = (a: Member, b: Member): number =>
  roles.indexOf(a.role) - roles.indexOf(b.role) || a.displayName.localeCompare(b.displayName);

export function TeamScreen({ params }: ScreenProps<'Team'>): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const canInvite = useMay('people.manage');
  const canSeeAll = useMay('workspace.seeAll');
  const [query, setQuery] = useState('');
  const [isInviteOpen, setInviteOpen] = useState(false);

  const members = useMembers().filter(({ active, userId }) => active || (canSeeAll && userId));
  const matches = members
    .filter(({ displayName }) => fold(displayName).includes(fold(query)))
    .sort(compareMembers);
  const inviteAction = {
    label: t('team.invites.new'),
    icon: 'person-add',
    onPress: () => setInviteOpen(true),
  } as const;

  return (
    <Screen
      title={t('nav.titles.Team')}
      body="list"
      toolbar={
        members.length >= MIN_MEMBERS_FOR_SEARCH && (
          <SearchField label={t('team.search')} value={query} onChangeText={setQuery} />
        )
      }
      fab={canInvite && members.length > 1 && <Fab {...inviteAction} />}
    >
      <SectionedList
        sections={[
          {
            key: 'active',
            title: t('team.members'),
            note: t('team.points.column'),
            items: matches.filter(({ active }) => active),
          },
          {
            key: 'deactivated',
            title: t('team.deactivatedMembers'),
            items: matches.filter(({ active }) => !active),
          },
        ]}
        renderItem={(member) => (
          <MemberCard member={member} selected={member.id === params.selected} />
        )}
        header={canInvite && !query && <InvitesLink />}
        empty={<NoMatchState onClear={() => setQuery('')} />}
        footer={
          members.length === 1 && (
            <EmptyState
              compact
              icon="people"
              title={t('team.empty.title')}
              hint={t('team.empty.hint')}
              action={inviteAction}
            />
          )
        }
      />
      {isInviteOpen && (
        <NewInviteSheet
          onCreated={() => nav.open('Invites')}
          onClose={() => setInviteOpen(false)}
        />
      )}
    </Screen>
  );
}

function InvitesLink(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const count = useInvites().openInvites.length;
  return (
    <ListCard>
      <ListRow
        {...nav.link('Invites')}
        icon="mail-open"
        tone={count > 0 ? 'amber' : 'blue'}
        title={t('nav.titles.Invites')}
        subtitle={
          count > 0 ? t('team.invites.openCount', { count }) : t('team.invites.empty.title')
        }
      />
    </ListCard>
  );
}
