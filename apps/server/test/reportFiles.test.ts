import { beforeEach, expect, it } from 'vitest';
import { createTeam } from './support/people';
import { useServer } from './support/server';

const server = useServer();
let manager, ana;

beforeEach(async () => {
  server.travelTo('2027-07-01T10:00+02:00');
  ({ manager, ana } = await createTeam(server));
});

const planShift = (fields) =>
  manager.create('shift', {
    memberId: ana.id,
    startAt: '2027-07-05T07:00:00Z',
    endAt: '2027-07-05T14:30:00Z',
    ...fields,
  });

const downloadFile = (file, query) =>
  manager
    .call('get', `/reports/${file}.csv`)
    .query({ from: '2027-07-01', to: '2027-07-31', ...query })
    .expect(200);

const downloadDataLines = async (file, query) =>
  (await downloadFile(file, query)).text.split('\r\n').slice(1, -1);

it('serves a UTF-8 attachment named for its range', async () => {
  expect((await downloadFile('hours')).headers).toMatchObject({
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': 'attachment; filename=hours_2027-07-01_2027-07-31.csv',
  });
});

it('writes a byte order mark and the header row for an empty range', async () => {
  expect((await downloadFile('points')).text).toBe(
    '\ufeff"Date","Person","Points","Type","Reason","Time"\r\n',
  );
});

it('writes times in the workspace time zone, with their UTC offset', async () => {
  await planShift();
  expect(await downloadDataLines('hours')).toEqual([
    '"2027-07-05","Ana",,"2027-07-05T09:00+02:00","2027-07-05T16:30+02:00",7.5,"Planned",',
  ]);
});

it('omits declined shifts', async () => {
  await ana.edit('shift', await planShift(), { status: 'declined' });
  expect(await downloadDataLines('hours')).toEqual([]);
});

it('delimits with semicolons where the decimal separator is a comma', async () => {
  await planShift();
  expect((await downloadFile('hours', { decimal: 'comma' })).text).toContain(';7,5;"Planned";');
});

it('translates the header row', async () => {
  expect((await downloadFile('tasks', { language: 'es' })).text).toContain('"Fecha límite"');
});

it('preserves accents, quotes, delimiters and line breaks', async () => {
  await planShift({ note: 'Café "Añil", 2;\nllaves' });
  expect((await downloadFile('hours')).text).toContain('"Café ""Añil"", 2;\nllaves"');
});

it.each(['=1+1', '+34 600', '-2+3', '@SUM(A1)'])('escapes the text %s', async (title) => {
  await manager.create('task', { title, deadline: '2027-07-05T07:00:00Z' });
  expect((await downloadFile('tasks')).text).toContain(`,"'${title}",`);
});

it('keeps negative points numeric', async () => {
  await manager.create('pointsEntry', { memberId: ana.id, amount: 20, reason: 'Extra shift' });
  await manager.create('pointsEntry', { memberId: ana.id, amount: -5, reason: 'Correction' });
  expect(await downloadDataLines('points')).toEqual([
    '"2027-07-01","Ana",20,"Award","Extra shift","2027-07-01T10:00+02:00"',
    '"2027-07-01","Ana",-5,"Award","Correction","2027-07-01T10:00+02:00"',
  ]);
});
