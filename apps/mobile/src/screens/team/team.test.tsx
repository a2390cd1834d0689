import { inviteRow } from '@crewlark/core';
import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { memberWith, press, renderApp, rowOf } from '../../../test/renderApp';

const owner = memberWith('owner', 'Olivia Hart');
const invite = rowOf(inviteRow, {
  code: 'FW4T39E7',
  role: 'employee',
  expiresAt: '2027-03-17T09:00:00.000Z',
});

const renderInvites = () =>
  renderApp({ path: '/team/invites', me: owner, rows: { invite: [invite] } });

it('passes an invite’s link to the system share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderInvites();
  await press('button', 'Share link');
  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining('http://server.invalid/join/FW4T39E7'),
  });
});

it('removes a revoked invite from the list', async () => {
  await renderInvites();
  await press('button', 'Revoke');
  await press('button', 'Revoke invite');
  expect(screen.getByText('No open invites')).toBeTruthy();
});

it('offers to assign work to a reactivated member', async () => {
  const member = { ...memberWith('employee'), active: false };
  await renderApp({ path: `/team/${member.id}`, me: owner, rows: { member: [member] } });
  await press('button', 'Reactivate');
  expect(screen.getByRole('button', { name: 'Assign task' })).toBeTruthy();
});
