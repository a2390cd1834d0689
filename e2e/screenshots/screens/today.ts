import type { Screen } from '../screen';

export default [
  { name: 'today', path: '/' },
  { name: 'attention', path: '/attention', roles: ['manager'] },
  { name: 'board', path: '/board', roles: ['manager'] },
] satisfies Screen[];
