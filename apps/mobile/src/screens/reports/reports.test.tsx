import { listRangeDays } from '@crewlark/core';
import { screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import * as reports from '@/services/reports';
import { memberWith, NOW, press, renderApp } from '../../../test/renderApp';

jest.mock('@/services/reports');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const counts = { onTime: 3, noDeadline: 0, late: 1, overdue: 0, rejected: 0 };
const manager = memberWith('manager');

beforeEach(() => {
  reports.fetchReportSummary.mockImplementation(async (_, range) => ({
    cursor: NOW,
    days: listRangeDays(range).map((day) => ({ ...counts, day })),
    members: [{ ...counts, memberId: manager.id, plannedMs: 0 }],
  }));
  reports.fetchReportFile.mockResolvedValue(new Uint8Array([0xef, 0xbb, 0xbf]));
});

it('describes each chart column to screen readers', async () => {
  await renderApp({ path: '/insights', me: manager });
  expect(await screen.findByLabelText('Wed 10 March: 3 on time · 1 late')).toBeOnTheScreen();
});

it('retries a failed request', async () => {
  reports.fetchReportSummary.mockRejectedValueOnce(new Error('Timeout'));
  await renderApp({ path: '/insights', me: manager });
  await screen.findByText('That didn’t load');

  await press('button', 'Try again');
  expect(screen.getByLabelText('Done: 28')).toBeOnTheScreen();
});

it('opens the share sheet for an exported file', async () => {
  await renderApp({ path: '/insights', me: manager });
  await press('button', 'Export');
  await press('menuitem', /Hours/);
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/Hours_2027-03-08_2027-03-14\.csv$/),
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});
