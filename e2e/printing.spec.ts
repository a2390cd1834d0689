import { dayOf, shiftSpan, weekOf } from '@crewlark/core';
import { expect, getButton, test, ZONE } from './support';

const days = weekOf(dayOf(new Date().toISOString(), ZONE), 1);

/** Plans a week of night shifts for four members, and opens the printed page in a new tab. */
async function openPrintedWeek({ team, device }, note) {
  for (const { id: memberId } of [team.owner, team.manager, team.employee, team.colleague]) {
    for (const day of days) {
      const span = shiftSpan(day, { start: '22:30', end: '10:30' }, ZONE);
      await team.manager.create('shift', { memberId, note, ...span });
    }
  }
  // The 12-hour clock has the widest times.
  const page = await device(team.manager, { path: `/shifts?week=${days[0]}`, locale: 'en-US' });
  await getButton(page, 'Print or save as PDF').click();
  const printedPage = await page.context().newPage();
  await printedPage.setContent(await page.locator('iframe').getAttribute('srcdoc'));
  return printedPage;
}

test('the week prints on one page without truncating any cell', async ({ team, device }) => {
  const printedPage = await openPrintedWeek({ team, device }, 'Lock the terrace. '.repeat(20));

  const truncatedTexts = await printedPage
    .locator('td p')
    .evaluateAll((lines) =>
      lines.filter((line) => line.scrollWidth > line.clientWidth).map((line) => line.textContent),
    );
  expect(truncatedTexts).toEqual([]);
  const pdf = await printedPage.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});

test('markup in a note is printed as text', async ({ team, device }) => {
  const printedPage = await openPrintedWeek({ team, device }, '<b>Keys</b>');
  await expect(printedPage.locator('footer')).toContainText('[1] <b>Keys</b>');
});
