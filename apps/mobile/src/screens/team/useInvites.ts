import { compareText, getInviteStatus, type Invite } from '@crewlark/core';
import { useNow } from '@/i18n';
import { useAll } from '@/store';

/** Returns the workspace's invites, newest first. Only the owner's replica contains any. */
export function useInvites(): { openInvites: Invite[]; closedInvites: Invite[] } {
  const now = useNow();
  const invites = useAll('invite').toSorted((a, b) => compareText(b.createdAt, a.createdAt));
  const isOpen = (invite: Invite): boolean => getInviteStatus(invite, now) === 'open';
  return {
    openInvites: invites.filter(isOpen),
    closedInvites: invites.filter((invite) => !isOpen(invite)),
  };
}
