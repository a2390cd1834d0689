import { expect, it } from 'vitest';
import { requestsOfClient, suggestClients } from './clients';

const requests = [
  ['cafe  lumiere', '111', 'Mill Lane'],
  ['Café Lumière', '222', null],
  ['Lumen Studio', null, null],
  ['Plum Tree', null, null],
].map(([clientName, clientPhone, address], day) => ({
  clientName,
  clientPhone,
  address,
  createdAt: `2027-01-0${day + 1}T09:00:00.000Z`,
}));

it('counts names that differ only in case, accents or spaces as one client', () => {
  expect(requestsOfClient(requests, ' CAFÉ LUMIERE')).toEqual(requests.slice(0, 2));
});

it('offers a client once, with the latest phone and address that they gave', () => {
  expect(suggestClients(requests, 'cafe')).toEqual([
    { clientName: 'Café Lumière', clientPhone: '222', address: 'Mill Lane' },
  ]);
});

it('offers names that begin with the letters first, and nothing before a letter is typed', () => {
  const names = suggestClients(requests, 'lum').map(({ clientName }) => clientName);
  expect(names).toEqual(['Lumen Studio', 'Café Lumière', 'Plum Tree']);
  expect(suggestClients(requests, ' ')).toEqual([]);
});
