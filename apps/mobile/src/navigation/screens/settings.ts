import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { WorkspaceSettingsScreen } from '@/screens/settings/WorkspaceSettingsScreen';
import { WorkspacesScreen } from '@/screens/settings/WorkspacesScreen';
import type { Screens } from '../registration';

export const settings: Screens = {
  Settings: { component: SettingsScreen },
  WorkspaceSettings: { component: WorkspaceSettingsScreen, needs: 'workspace.manage' },
  Workspaces: { component: WorkspacesScreen },
};
