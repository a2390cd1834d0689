import { BoardScreen } from '@/screens/board/BoardScreen';
import { AttentionScreen } from '@/screens/today/AttentionScreen';
import { TodayScreen } from '@/screens/today/TodayScreen';
import { useOverdueCount } from '@/screens/today/useOverdueCount';
import type { Screens } from '../registration';

export const today: Screens = {
  Today: { component: TodayScreen, useCount: useOverdueCount },
  Attention: { component: AttentionScreen, needs: 'task.manage' },
  Board: { component: BoardScreen, needs: 'task.manage' },
};
