import { fireEvent, screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { fetchTimeZones } from '@/services/accounts';
import { memberWith, press, renderApp } from '../../../test/renderApp';

jest.mock('@/services/accounts');

const createZone = (name, country) => ({
  name,
  aliases: [name],
  country,
  cities: [],
  keywords: [],
  localTime: '12:00',
});

it('applies the dark theme to the system’s controls', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp({ path: '/settings' });
  await press('radio', 'Dark');
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

it('changes the time zone to one found by its country', async () => {
  fetchTimeZones.mockResolvedValue([
    createZone('Europe/Madrid', 'Spain'),
    createZone('America/Lima', 'Peru'),
  ]);
  await renderApp({ path: '/settings/workspace', me: memberWith('owner') });
  await press('button', /Time zone/);
  fireEvent.changeText(screen.getByLabelText('Search by city or country'), 'peru');
  expect(screen.getAllByRole('radio')).toHaveLength(1);

  await press('radio', /Lima/);
  await press('button', 'Switch');
  expect(screen.getByText(/Lima · now 0?4:00/)).toBeTruthy();
});
