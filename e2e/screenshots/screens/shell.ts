import type { Screen } from '../screen';

export default [
  { name: 'more', path: '/more' },
  { name: 'not-found', path: '/nowhere', roles: ['employee'] },
] satisfies Screen[];
