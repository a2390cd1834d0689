import { MoreScreen } from '@/screens/shell/MoreScreen';
import type { Screens } from '../registration';

export const shell: Screens = {
  More: { component: MoreScreen },
};
