import { JoinScreen } from '@/screens/auth/JoinScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { MoreScreen } from '@/screens/shell/MoreScreen';
import { ChangesScreen } from '@/screens/sync/ChangesScreen';
import type { Screens } from '../registration';

export const shell: Screens = {
  More: { component: MoreScreen },
  Changes: { component: ChangesScreen },
  Welcome: { component: WelcomeScreen },
  Join: { component: JoinScreen },
};
