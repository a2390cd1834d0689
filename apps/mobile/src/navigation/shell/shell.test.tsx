import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { memberWith, press, renderApp } from '../../../test/renderApp';

it('opens a link after sign-in, and goes back to its parent', async () => {
  await renderApp({ path: '/changes', me: memberWith('employee') });
  expect(screen.getByText('Everything is sent')).toBeTruthy();
  await press('button', 'Back');
  expect(screen.getByText('Employee · Cafe Aurora')).toBeTruthy();
});

it('fills in the code of an invite link', async () => {
  await renderApp({ path: '/join/FW4T39E7' });
  expect(screen.getByLabelText('Invite code').props.value).toBe('FW4T39E7');
});

it('leads from an unknown link to the tabs', async () => {
  await renderApp({ path: '/no/such/page' });
  await press('button', 'Go to Today');
  await press('button', 'More');
  expect(screen.getByText('Manager · Cafe Aurora')).toBeTruthy();
});

if (Platform.OS === 'android') {
  it('returns from the code step to the address step on hardware Back', async () => {
    await renderApp({ signInCode: '' });
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });
}
