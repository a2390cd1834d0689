import {
  expect,
  getButton,
  getDeadline,
  getLink,
  goOffline,
  goOnline,
  restart,
  selectMenuItem,
  test,
} from './support';

const getStatusBar = (page, status) => page.getByRole('group', { name: `Status: ${status}` });
const goBack = (page) => getButton(page, 'Back').click();
const openTab = (page, name) => getLink(page.getByRole('navigation'), name).click();

test('a working day of a manager and two employees, partly offline', async ({ team, device }) => {
  test.slow();
  const { owner, manager, employee, colleague, groups } = team;
  await owner.edit('group', groups.kitchen, { addMember: colleague.id });
  await manager.create('template', {
    title: 'Open the bar',
    checklist: ['Switch on the machine', 'Fill the milk fridge'],
    bonusPoints: 10,
  });
  await manager.create('task', { title: 'Descale the kettle', groupId: groups.kitchen });
  await manager.create('task', { title: 'Fix the tap', deadline: getDeadline(1) });
  const [maya, jonas, anna] = await Promise.all([
    device(manager),
    device(employee),
    device(colleague, { serviceWorkers: 'allow' }),
  ]);

  await test.step('the manager assigns the opening routine from a template', async () => {
    await getLink(maya, 'New task').click();
    await getButton(maya, 'Start from a template').click();
    await maya.getByRole('radio', { name: 'Open the bar' }).click();
    await getButton(maya, employee.name).click();
    await getButton(maya, 'Save').click();
    await expect(getLink(jonas, 'Open the bar')).toBeVisible();
  });

  await test.step('the manager turns a phone order into a task', async () => {
    await maya.getByRole('link', { name: 'New request', exact: true }).click();
    await maya.getByRole('textbox', { name: 'Client name' }).fill('Harbour Offices');
    await maya.getByRole('textbox', { name: 'Address' }).fill('14 Quay Street');
    await maya.getByRole('textbox', { name: 'Description' }).fill('Deliver lunch for 12');
    await getButton(maya, 'Save request').click();
    await getLink(maya, 'Create task from request').click();
    await getButton(maya, colleague.name).click();
    await getButton(maya, 'Save').click();
    await expect(getLink(anna, 'Deliver lunch for 12')).toBeVisible();
    await goBack(maya);
  });

  await test.step('the manager assigns a leftover task from its card', async () => {
    await openTab(maya, 'Tasks');
    await getButton(maya, 'Assign: Fix the tap').click();
    await maya.getByRole('radio', { name: employee.name }).click();
    await expect(getLink(jonas, 'Fix the tap')).toBeVisible();
  });

  await test.step("the manager's list follows the opening routine live", async () => {
    await getLink(jonas, 'Open the bar').click();
    await jonas.getByRole('checkbox', { name: 'Switch on the machine' }).check();
    await expect(getLink(maya, 'Open the bar')).toContainText(/In progress.*1\/2/);
    await jonas.getByRole('checkbox', { name: 'Fill the milk fridge' }).check();
    await getButton(jonas, 'Complete').click();
    await goBack(jonas);
  });

  await test.step('offline, one employee finishes the delivery in two taps', async () => {
    await goOffline(anna);
    await getLink(anna, 'Deliver lunch for 12').click();
    await getButton(anna, 'Complete').click();
    await expect(getStatusBar(anna, 'Done')).toBeVisible();
    await expect(getLink(anna, '14 Quay Street')).toBeVisible();
    await restart(anna);
  });

  await test.step('both take one group task, and the later to sync is told', async () => {
    await getButton(anna, 'Take it: Descale the kettle').click();
    await getButton(jonas, 'Take it: Descale the kettle').click();
    await expect(getLink(maya, /Descale the kettle.*Jonas Lind/)).toBeVisible();
    await goOnline(anna);
    await expect(anna.getByText(/undone/).first()).toBeVisible();
    await expect(getLink(anna, 'Descale the kettle')).toBeHidden();
    await expect(getLink(maya, 'Deliver lunch for 12')).toContainText('Done');
  });

  await test.step('a task that one cannot finish is reassigned to the other', async () => {
    await getLink(jonas, 'Fix the tap').click();
    await selectMenuItem(jonas, 'I can’t finish this');
    await getButton(jonas, 'Not enough time').click();
    await getButton(jonas, 'Tell the managers').click();

    await openTab(maya, 'Today');
    await getLink(maya, /Fix the tap.*Can’t finish/).click();
    await expect(maya.getByText('Jonas can’t finish this')).toBeVisible();
    await getButton(maya, 'Reassign').click();
    await maya.getByRole('radio', { name: colleague.name }).click();
    await maya.getByRole('textbox', { name: 'Write a comment' }).fill('The wrench is in the van');
    await getButton(maya, 'Send comment').click();

    await getLink(anna, 'Fix the tap').click();
    await expect(anna.getByText('The wrench is in the van', { exact: true })).toBeVisible();
    await getButton(anna, 'Complete').click();
    await expect(getStatusBar(maya, 'Done')).toBeVisible();
    await goBack(maya);
  });

  await test.step('the manager closes the request', async () => {
    await getLink(maya, /Harbour Offices.*Ready to close/).click();
    await getButton(maya, 'Mark done').click();
    await expect.poll(() => owner.rows('clientRequest')).toMatchObject([{ status: 'done' }]);
  });

  // Jonas earned the routine's bonus, and Anna the on-time points for the tap.
  expect(await owner.row('member', employee.id)).toMatchObject({ points: 10 });
  expect(await owner.row('member', colleague.id)).toMatchObject({ points: 5 });
});
