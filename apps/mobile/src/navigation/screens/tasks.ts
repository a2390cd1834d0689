import { TaskScreen } from '@/screens/tasks/TaskScreen';
import { TasksScreen } from '@/screens/tasks/TasksScreen';
import type { Screens } from '../registration';

export const tasks: Screens = {
  Tasks: { component: TasksScreen },
  Task: { component: TaskScreen },
};
