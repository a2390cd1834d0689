import { ReportsScreen } from '@/screens/reports/ReportsScreen';
import { ReportTasksScreen } from '@/screens/reports/ReportTasksScreen';
import type { Screens } from '../registration';

export const reports: Screens = {
  Reports: { component: ReportsScreen, needs: 'report.view' },
  ReportTasks: { component: ReportTasksScreen, needs: 'report.view' },
};
