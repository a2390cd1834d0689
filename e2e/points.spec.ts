import { expect, restart, test } from './support';

const awardPoints = (team, amount) =>
  team.manager.create('pointsEntry', { memberId: team.employee.id, amount, reason: 'Well done' });

/** Records the title of every celebration banner, across restarts, since each is short-lived. */
async function recordCelebrations(page) {
  const titles = [];
  await page.exposeFunction('recordTitle', (title) => titles.push(title));
  await page.addInitScript(() => {
    let previousTitle;
    new MutationObserver(() => {
      const title = document.body?.textContent.match(/You earned \d+ points/)?.[0];
      if (title && title !== previousTitle) window.recordTitle(title);
      previousTitle = title;
    }).observe(document, { childList: true, subtree: true });
  });
  return titles;
}

test('earned points are celebrated once, also across a restart', async ({ team, device }) => {
  await awardPoints(team, 100);
  const page = await device(team.employee);
  const titles = await recordCelebrations(page);
  await restart(page);

  await awardPoints(team, 20);
  await expect.poll(() => titles).toEqual(['You earned 20 points']);
  await restart(page);
  await awardPoints(team, 7);

  await expect.poll(() => titles).toEqual(['You earned 20 points', 'You earned 7 points']);
});

test('an undone completion is not celebrated', async ({ team, device }) => {
  const taskId = await team.manager.create('task', {
    title: 'Mop',
    assigneeId: team.employee.id,
    bonusPoints: 10,
  });
  await team.employee.edit('task', taskId, { status: 'in_progress' });
  const page = await device(team.employee);
  const titles = await recordCelebrations(page);
  await restart(page, `/tasks/${taskId}`);

  await page.getByRole('button', { name: 'Complete' }).click();
  await page.getByRole('button', { name: 'Undo' }).dispatchEvent('click');
  await awardPoints(team, 7);

  await expect.poll(() => titles).toEqual(['You earned 7 points']);
});

test('a manager awards points from the leaderboard', async ({ team, device }) => {
  const page = await device(team.manager, { path: '/bonuses' });
  await page.getByRole('button', { name: 'Award points' }).click();
  await page.getByRole('radio', { name: 'Anna' }).click();
  await page.getByRole('radio', { name: '20' }).click();
  await page.getByLabel('Reason').fill('Covered a shift');
  await page.getByRole('dialog').getByRole('button', { name: 'Award points' }).click();

  await expect(page.getByRole('link', { name: 'Rank 1, Anna, 20 points' })).toBeVisible();
  await expect
    .poll(() => team.colleague.rows('pointsEntry'))
    .toMatchObject([{ amount: 20, reason: 'Covered a shift' }]);
});

test('the owner edits the bonus rule', async ({ team, device }) => {
  const page = await device(team.owner, { path: '/bonuses' });
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('button', { name: 'Increase On-time bonus' }).click();
  await page.getByRole('textbox', { name: 'Monthly target' }).fill('350');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('350 points to go')).toBeVisible();
  await expect
    .poll(() => team.employee.rows('bonusRule'))
    .toMatchObject([{ pointsOnTime: 6, pointsLatePenalty: 3, monthlyTarget: 350 }]);
});
