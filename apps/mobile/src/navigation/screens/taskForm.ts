import { TaskFormScreen } from '@/screens/taskForm/TaskFormScreen';
import type { Screens } from '../registration';

export const taskForm: Screens = {
  TaskForm: { component: TaskFormScreen },
};
