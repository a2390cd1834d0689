import type { RouteName } from './routes';

interface Place {
  /** Params that it does not name go in the query. The API has /me, /sync, /photos and /reports. */
  path: string;
  /** Where Back leads when the screen was opened by its link. */
  parent?: RouteName;
  /** The screen that opens beside this list, when wide. */
  detail?: 'Request' | 'Task' | 'Group' | 'Member';
}

export const places: Record<RouteName, Place> = {
  Today: { path: '' },
  Attention: { path: 'attention', parent: 'Today' },
  Board: { path: 'board', parent: 'Today' },
  Notices: { path: 'notices', parent: 'Today' },
  Search: { path: 'search', parent: 'Today' },
  Voice: { path: 'voice', parent: 'Today' },

  Requests: { path: 'requests', detail: 'Request' },
  Request: { path: 'requests/:id', parent: 'Requests' },
  RequestForm: { path: 'requests/edit/:id?', parent: 'Requests' },
  Client: { path: 'client', parent: 'Requests' },

  Tasks: { path: 'tasks', detail: 'Task' },
  Task: { path: 'tasks/:id', parent: 'Tasks' },
  TaskForm: { path: 'tasks/edit/:id?', parent: 'Tasks' },
  Templates: { path: 'templates', parent: 'More' },
  TemplateForm: { path: 'templates/edit/:id?', parent: 'Templates' },

  Shifts: { path: 'shifts' },
  Shift: { path: 'shifts/:id', parent: 'Shifts' },
  ShiftForm: { path: 'shifts/edit/:id?', parent: 'Shifts' },
  Cover: { path: 'shifts/cover', parent: 'Shifts' },
  DaysOff: { path: 'shifts/days-off', parent: 'Shifts' },

  Proof: { path: 'proof/:taskId', parent: 'Tasks' },
  Review: { path: 'review', parent: 'More' },
  Bonuses: { path: 'bonuses', parent: 'More' },
  Statement: { path: 'bonuses/statement', parent: 'Bonuses' },

  Groups: { path: 'groups', parent: 'More', detail: 'Group' },
  Group: { path: 'groups/:id', parent: 'Groups' },
  Team: { path: 'team', parent: 'More', detail: 'Member' },
  Member: { path: 'team/:id', parent: 'Team' },
  Invites: { path: 'team/invites', parent: 'Team' },
  Workspaces: { path: 'settings/workspaces', parent: 'Settings' },

  Settings: { path: 'settings', parent: 'More' },
  NoticeSettings: { path: 'settings/notices', parent: 'Settings' },
  WorkspaceSettings: { path: 'settings/workspace', parent: 'Settings' },

  Reports: { path: 'insights', parent: 'More' },
  ReportTasks: { path: 'insights/tasks', parent: 'Reports' },

  More: { path: 'more' },
  Changes: { path: 'changes', parent: 'More' },
  SignIn: { path: 'sign-in', parent: 'Today' },
  CreateWorkspace: { path: 'new-workspace', parent: 'Today' },
  Join: { path: 'join/:code?', parent: 'Today' },
  NotFound: { path: '*', parent: 'Today' },
};

export const routeNames = Object.keys(places) as RouteName[];

export const tabNames = ['Today', 'Requests', 'Tasks', 'Shifts', 'More'] as const;
export type TabName = (typeof tabNames)[number];

/** The stack's first route, which holds the tabs. */
export const TABS = 'Tabs';

export const isTab = (name: string): name is TabName => tabNames.some((tab) => tab === name);
