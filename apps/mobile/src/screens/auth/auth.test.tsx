import { fireEvent, screen } from '@testing-library/react-native';
import { press, renderApp } from '../../../test/renderApp';

it.each(['/new-workspace', '/join'])('asks before %s discards typed text', async (path) => {
  await renderApp({ path });
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Carmen');
  await press('button', 'Back');
  await press('button', 'Keep editing');
  expect(screen.getByLabelText('Your name').props.value).toBe('Carmen');
});

it('extracts the code from a pasted invite message', async () => {
  await renderApp({ path: '/join' });
  const message = 'Join Cafe A on Crewlark: https://example.test/join/FW4T39E7 Or enter this code';
  fireEvent.changeText(screen.getByLabelText('Invite code'), message);
  expect(await screen.findByDisplayValue('FW4T39E7')).toBeTruthy();
});
