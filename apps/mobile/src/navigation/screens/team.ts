import { InvitesScreen } from '@/screens/team/InvitesScreen';
import { MemberScreen } from '@/screens/team/MemberScreen';
import { TeamScreen } from '@/screens/team/TeamScreen';
import type { Screens } from '../registration';

export const team: Screens = {
  Team: { component: TeamScreen },
  Member: { component: MemberScreen },
  Invites: { component: InvitesScreen, needs: 'people.manage' },
};
