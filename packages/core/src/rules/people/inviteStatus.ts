import type { Invite } from '../../entities/invite';
import type { Instant } from '../../time/instants';

export function getInviteStatus(invite: Invite, now: Instant): 'open' | 'used' | 'expired' {
  if (invite.usedBy) return 'used';
  return invite.expiresAt <= now ? 'expired' : 'open';
}
