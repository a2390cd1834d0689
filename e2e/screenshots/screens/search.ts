import type { Screen } from '../screen';

export default [
  { name: 'search', path: '/search?q=coffee' },
  { name: 'search-start', path: '/search', roles: ['employee'] },
] satisfies Screen[];
