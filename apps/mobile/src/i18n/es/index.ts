import { auth } from './auth';
import { common } from './common';
import { failures } from './failures';
import { format } from './format';
import { forms } from './forms';
import { groups } from './groups';
import { nav } from './nav';
import { notices } from './notices';
import { points } from './points';
import { proof } from './proof';
import { reports } from './reports';
import { requests } from './requests';
import { search } from './search';
import { settings } from './settings';
import { shifts } from './shifts';
import { sync } from './sync';
import { taskForm } from './taskForm';
import { tasks } from './tasks';
import { team } from './team';
import { templates } from './templates';
import { today } from './today';
import { voice } from './voice';

export const es = {
  auth,
  common,
  failures,
  format,
  forms,
  groups,
  nav,
  notices,
  points,
  proof,
  reports,
  requests,
  search,
  settings,
  shifts,
  sync,
  taskForm,
  tasks,
  team,
  templates,
  today,
  voice,
};
