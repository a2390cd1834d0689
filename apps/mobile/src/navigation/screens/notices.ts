import { NoticeSettingsScreen } from '@/screens/notices/NoticeSettingsScreen';
import { NoticesScreen } from '@/screens/notices/NoticesScreen';
import type { Screens } from '../registration';

export const notices: Screens = {
  Notices: { component: NoticesScreen },
  NoticeSettings: { component: NoticeSettingsScreen },
};
