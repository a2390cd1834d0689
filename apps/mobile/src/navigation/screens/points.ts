import { BonusesScreen } from '@/screens/points/BonusesScreen';
import { StatementScreen } from '@/screens/points/StatementScreen';
import type { Screens } from '../registration';

export const points: Screens = {
  Bonuses: { component: BonusesScreen },
  Statement: { component: StatementScreen },
};
