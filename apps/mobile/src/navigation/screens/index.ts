import type { Screens } from '../registration';
import { groups } from './groups';
import { notices } from './notices';
import { points } from './points';
import { proof } from './proof';
import { reports } from './reports';
import { requests } from './requests';
import { search } from './search';
import { settings } from './settings';
import { shell } from './shell';
import { shifts } from './shifts';
import { taskForm } from './taskForm';
import { tasks } from './tasks';
import { team } from './team';
import { templates } from './templates';
import { today } from './today';
import { voice } from './voice';

export const screens: Screens = {
  ...groups,
  ...notices,
  ...points,
  ...proof,
  ...reports,
  ...requests,
  ...search,
  ...settings,
  ...shell,
  ...shifts,
  ...taskForm,
  ...tasks,
  ...team,
  ...templates,
  ...today,
  ...voice,
};
