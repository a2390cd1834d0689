import { GroupScreen } from '@/screens/groups/GroupScreen';
import { GroupsScreen } from '@/screens/groups/GroupsScreen';
import type { Screens } from '../registration';

export const groups: Screens = {
  Groups: { component: GroupsScreen },
  Group: { component: GroupScreen },
};
