import type { Rows } from '../../support/account';
import type { Screen } from '../screen';

const roles: Screen['roles'] = ['manager'];

const openRequestOf = (client: string, rows: Rows): string =>
  rows.clientRequest.find(({ clientName, closedAt }) => clientName === client && !closedAt).id;

const request = (client: string) => (rows: Rows) => `/requests/${openRequestOf(client, rows)}`;

export default [
  { name: 'requests', path: '/requests', roles },
  { name: 'request', path: request('Harbour Offices') },
  { name: 'request-new', path: request('Chloé Fontaine'), roles },
  {
    name: 'request-ready',
    path: (rows) => `/requests?selected=${openRequestOf('Café Lumière', rows)}`,
    roles,
  },
  {
    name: 'request-link',
    path: request('Linden Studio'),
    roles,
    steps: ({ page, words }) =>
      page.getByRole('button', { name: words.requests.link.manage }).click(),
  },
  {
    name: 'request-delete',
    path: request('Harbour Offices'),
    roles,
    async steps({ page, words }) {
      await page.getByRole('button', { name: words.common.moreActions }).click();
      await page.getByRole('menuitem', { name: words.requests.delete.action }).click();
    },
  },
  {
    name: 'request-form',
    path: '/requests/edit',
    roles,
    steps: ({ page, words }) =>
      page.getByRole('textbox', { name: words.requests.form.clientName }).fill('har'),
  },
  {
    name: 'request-move',
    path: (rows) => `/requests/edit/${openRequestOf('Linden Studio', rows)}`,
    roles,
    async steps({ page, words }) {
      await page.getByRole('radio', { name: words.common.today }).click();
      await page.getByRole('button', { name: words.requests.form.save }).click();
    },
  },
  { name: 'client', path: '/client?name=Harbour%20Offices', roles },
] satisfies Screen[];
