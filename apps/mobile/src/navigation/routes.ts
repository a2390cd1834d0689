import type {
  ActionRef,
  ClientRequest,
  Day,
  RequestStatus,
  ShiftFields,
  TaskFields,
  TaskFilter,
} from '@crewlark/core';

type None = Record<never, never>;

interface OneRow {
  id: string;
}

interface ListWithDetail {
  /** The row that is open beside the list, when wide. */
  selected?: string;
}

interface Form<Fields> {
  /** The row to edit. Without it, the form makes one. */
  id?: string;
  /** Values to fill in, such as those of a voice action. They stay out of the URL. */
  draft?: Partial<Fields>;
  /** The voice action that saving the form confirms. Not part of the URL. */
  voiceAction?: ActionRef;
}

/** Every screen, and what it is opened with. */
export interface Routes {
  Today: None;
  Attention: None;
  Board: { day?: Day };
  /** `open` is the id of a notice whose subject to open, as e-mail links do. */
  Notices: { open?: string };
  Search: { q?: string; kind?: 'tasks' | 'requests' };
  Voice: { id?: string };

  Requests: ListWithDetail & { status?: RequestStatus };
  Request: OneRow;
  RequestForm: Form<ClientRequest>;
  Client: { name: string };

  Tasks: ListWithDetail & TaskFilter;
  Task: OneRow;
  TaskForm: Form<TaskFields> & {
    requestId?: string;
    parentTaskId?: string;
    templateId?: string;
    copyOf?: string;
  };
  Templates: None;
  TemplateForm: { id?: string };

  Shifts: { week?: Day; groupId?: string; view?: 'mine' | 'team' };
  Shift: OneRow;
  ShiftForm: Form<ShiftFields> & { memberId?: string; day?: Day; week?: Day };
  Cover: None;
  DaysOff: None;

  Proof: { taskId: string };
  Review: None;
  Bonuses: { month?: string };
  Statement: { memberId?: string; month?: string };

  Groups: ListWithDetail;
  Group: OneRow;
  Team: ListWithDetail;
  Member: OneRow;
  Invites: None;
  Workspaces: None;

  Settings: None;
  NoticeSettings: None;
  WorkspaceSettings: None;

  Reports: { from?: Day; to?: Day };
  ReportTasks: { from?: Day; to?: Day; kind?: string; memberId?: string };

  More: None;
  Changes: None;
  SignIn: None;
  CreateWorkspace: None;
  Join: { code?: string };
  NotFound: None;
}

export type RouteName = keyof Routes;
