import { listRangeDays, roles } from '@crewlark/core';
import { screen } from '@testing-library/react-native';
import { fetchPhoto } from '@/services/proof';
import { fetchClientHistory, findClients, searchRecords } from '@/services/records';
import * as reports from '@/services/reports';
import { findNativeViolations } from '../../test/nativeViolations';
import { NOW, renderApp } from '../../test/renderApp';
import { createSampleWorkspace } from '../../test/sampleWorkspace';
import { mayOpen } from './destinations';
import { pathOf } from './links';
import { routeNames } from './places';
import { screens } from './screens';

jest.mock('@/services/proof');
jest.mock('@/services/records');
jest.mock('@/services/reports');

/** For each route: text that shows that its data rendered, and the params to open it with. */
const createCases = (rows) => ({
  Today: [/Clean terrace/],
  Attention: [/Clean terrace/],
  Board: [/Clean terrace/],
  Notices: [/Jonas commented/],
  Search: [/Clean terrace/, { q: 'terrace' }],
  Voice: [/Order milk/, { id: rows.voiceCommand[0].id }],
  Requests: [/Hotel Sol/],
  Request: [/Breakfast for twenty/, { id: rows.clientRequest[0].id }],
  RequestForm: [/Edit request/, { id: rows.clientRequest[0].id }],
  Client: [/Breakfast for twenty/, { name: 'Hotel Sol' }],
  Tasks: [/Clean terrace/],
  Task: [/Wipe tables/, { id: rows.task[0].id }],
  TaskForm: [/Edit task/, { id: rows.task.find((task) => task.personal).id }],
  Templates: [/Open the cafe/],
  TemplateForm: [/Edit template/, { id: rows.template[0].id }],
  Shifts: [/8:00|8am/],
  Shift: [/Bring the keys/, { id: rows.shift[0].id }],
  ShiftForm: [/Edit shift/, { id: rows.shift[1].id }],
  Cover: [/Jonas/],
  DaysOff: [/Wedding/],
  Proof: [/Clean terrace/, { taskId: rows.task[0].id }],
  Review: [/Descale machine/],
  Bonuses: [/15/],
  Statement: [/Mop floor/],
  Groups: [/Kitchen/],
  Group: [/Jonas/, { id: rows.group[0].id }],
  Team: [/Jonas Lind/],
  Member: [/Jonas Lind/, { id: rows.member[0].id }],
  Invites: [/FW4T/],
  Workspaces: [/Cafe Aurora/],
  Settings: [/maya@example.test/],
  NoticeSettings: [/A task is assigned to me/],
  WorkspaceSettings: [/Madrid/],
  Reports: [/Jonas/],
  ReportTasks: [/Mop floor/],
  More: [/Cafe Aurora/],
  Changes: [/Everything is sent/],
  // `renderApp` passes through the sign-in steps, after which this route redirects to Today.
  SignIn: [/Clean terrace/],
  CreateWorkspace: [/Create a workspace/],
  Join: [/Invite code/, { code: 'FW4T39E7' }],
  NotFound: [/There’s nothing here/],
});

function mockServerResponses(rows) {
  const memberId = rows.member[0].id;
  const taskId = rows.task[0].id;
  const counts = { onTime: 3, noDeadline: 0, late: 1, overdue: 0, rejected: 0 };
  const event = {
    id: taskId,
    taskId,
    memberId,
    title: 'Mop floor',
    outcome: 'onTime',
    at: NOW,
    deadline: NOW,
    comment: null,
  };
  reports.fetchReportSummary.mockImplementation(async (_, range) => ({
    cursor: NOW,
    days: listRangeDays(range).map((day) => ({ ...counts, day })),
    members: [{ ...counts, memberId, plannedMs: 0 }],
  }));
  reports.fetchReportEvents.mockResolvedValue({ cursor: NOW, events: [event], nextPage: null });
  fetchPhoto.mockResolvedValue(new Uint8Array([0xff, 0xd8]));
  for (const fetchRecords of [fetchClientHistory, findClients, searchRecords])
    fetchRecords.mockRejectedValue(new Error('Offline'));
}

const consoleError = jest.spyOn(console, 'error');
const consoleWarn = jest.spyOn(console, 'warn');

describe.each(roles)('as %s', (role) => {
  const { me, rows } = createSampleWorkspace(role);
  const cases = createCases(rows);

  beforeEach(() => {
    consoleError.mockClear();
    consoleWarn.mockClear();
    mockServerResponses(rows);
  });

  it.each(routeNames.filter((name) => mayOpen(me, screens[name])))('renders %s', async (name) => {
    expect(cases).toHaveProperty(name);
    const [expectedText, params] = cases[name];

    await renderApp({ path: pathOf(name, params), me, rows });

    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
    expect(findNativeViolations(screen.toJSON())).toEqual([]);
    expect(consoleError).not.toHaveBeenCalled();
    expect(consoleWarn).not.toHaveBeenCalled();
  });
});
