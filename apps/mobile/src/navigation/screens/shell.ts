import { CreateWorkspaceScreen } from '@/screens/auth/CreateWorkspaceScreen';
import { JoinScreen } from '@/screens/auth/JoinScreen';
import { MoreScreen } from '@/screens/shell/MoreScreen';
import { ChangesScreen } from '@/screens/sync/ChangesScreen';
import type { Screens } from '../registration';

export const shell: Screens = {
  More: { component: MoreScreen },
  Changes: { component: ChangesScreen },
  CreateWorkspace: { component: CreateWorkspaceScreen },
  Join: { component: JoinScreen },
};
