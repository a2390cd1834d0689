import { activityRow, checklistItemRow, groupRow, requestRow, taskRow } from '@crewlark/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { memberWith, NOW, press, renderApp, rowOf } from '../../../test/renderApp';

const manager = memberWith('manager');
const employee = memberWith('employee', 'Jonas Lind');

const createTask = (fields) =>
  rowOf(taskRow, {
    title: 'Fix the sink',
    createdBy: manager.id,
    assigneeId: employee.id,
    ...fields,
  });

const openAsEmployee = (task, rows = {}) =>
  renderApp({ path: `/tasks/${task.id}`, me: employee, rows: { task: [task], ...rows } });

it("starts a task on its assignee's first tick", async () => {
  const task = createTask();
  const item = rowOf(checklistItemRow, { taskId: task.id, text: 'Shut the valve' });
  await openAsEmployee(task, { checklistItem: [item] });
  await press('checkbox', /Shut the valve/);
  expect(screen.getByLabelText('Status: In progress')).toBeTruthy();
});

it('removes the "can’t finish" banner when the problem is marked as solved', async () => {
  const task = createTask({ stuckAt: NOW });
  const report = rowOf(activityRow, {
    taskId: task.id,
    kind: 'stuck',
    text: 'No seal',
    createdBy: employee.id,
  });
  await openAsEmployee(task, { activity: [report] });
  await press('button', 'Mark as solved');
  expect(screen.queryByText('Jonas can’t finish this')).toBeNull();
  expect(screen.getByText(/Jonas marked the problem as solved/)).toBeTruthy();
});

it('postpones a long-overdue task straight to tomorrow', async () => {
  await openAsEmployee(createTask({ deadline: '2027-03-06T08:00:00.000Z' }));
  await press('button', 'Postpone');
  await press('button', /^Tomorrow/);
  expect(screen.getByText(/^Postponed · Tomorrow/)).toBeTruthy();
});

describe("an employee's task for a client", () => {
  const request = rowOf(requestRow, {
    clientName: 'Harbour Offices',
    clientPhone: '+44 20 7946 0123',
    description: 'Ask for the key at the desk',
    createdBy: manager.id,
  });
  beforeEach(() =>
    openAsEmployee(createTask({ requestId: request.id }), { clientRequest: [request] }),
  );

  it('dials the client', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await press('button', 'Call Harbour Offices');
    expect(openUrl).toHaveBeenCalledWith('tel:+442079460123');
  });

  it('opens the request', async () => {
    await press('button', /^Harbour Offices/);
    expect(screen.getByText('Ask for the key at the desk')).toBeTruthy();
  });
});

it('assigns a task from its card', async () => {
  const rows = { member: [employee], task: [createTask({ assigneeId: null })] };
  await renderApp({ path: '/tasks', me: manager, rows });
  await press('button', 'Assign: Fix the sink');
  await press('radio', /Jonas Lind/);
  expect(screen.getByText('Assigned to Jonas')).toBeTruthy();
});

it("creates a task for a group from the group's screen", async () => {
  const group = rowOf(groupRow, { name: 'Kitchen' });
  await renderApp({ path: `/groups/${group.id}`, me: manager, rows: { group: [group] } });
  await press('button', 'New task');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Descale the kettle');
  await press('button', 'Save');
  expect(screen.getByRole('button', { name: 'Assign: Descale the kettle' })).toBeTruthy();
});

it('lists a task that a manager creates from Mine', async () => {
  await renderApp({ path: '/tasks?scope=mine', me: manager });
  await press('button', 'New task');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Call the bank');
  await press('button', 'Save');
  expect(screen.getByText('Call the bank')).toBeTruthy();
});
