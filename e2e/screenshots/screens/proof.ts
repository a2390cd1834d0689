import { cleanSink, photograph } from '../../../dev/demo/pictures';
import type { Rows } from '../../support/account';
import { givePhoto } from '../../support/photos';
import type { Screen } from '../screen';

const pathOf = (screen: string, title: string) => (rows: Rows) =>
  `/${screen}/${rows.task.find((task) => task.title === title).id}`;

export default [
  { name: 'proof', path: pathOf('proof', 'Clean the pastry display'), roles: ['employee'] },
  {
    name: 'proof-preview',
    path: pathOf('proof', 'Scrub the bar sink'),
    roles: ['employee'],
    async steps({ page, words }) {
      const { camera, library, send_one: send } = words.proof.capture;
      const main = page.getByRole('button', {
        name: new RegExp(`^(${camera}|${library}|${send})$`),
      });
      const offered = await main.getAttribute('aria-label');
      if (offered !== send) await givePhoto(page, offered, await photograph(cleanSink, 2));
    },
  },
  { name: 'proof-blocked', path: pathOf('proof', 'Fix leaking sink'), roles: ['manager'] },
  { name: 'proof-verdict', path: pathOf('proof', 'Descale coffee machine'), roles: ['employee'] },
  { name: 'review', path: '/review', roles: ['manager'] },
  {
    name: 'review-photo',
    path: '/review',
    roles: ['manager'],
    steps: ({ page }) =>
      page
        .getByRole('button', { name: /^\w+ 1 \w+ 2$/ })
        .first()
        .click(),
  },
  {
    name: 'review-reject',
    path: '/review',
    roles: ['manager'],
    steps: ({ page, words }) =>
      page.getByRole('button', { name: words.proof.review.reject }).first().click(),
  },
] satisfies Screen[];
