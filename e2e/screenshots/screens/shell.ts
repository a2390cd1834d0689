import type { Screen } from '../screen';

export default [
  { name: 'sign-in', path: '/', roles: ['guest'] },
  { name: 'create-workspace', path: '/new-workspace', roles: ['manager'] },
  { name: 'join', path: '/join/FW4T39E7', roles: ['employee'] },
  { name: 'more', path: '/more' },
  { name: 'changes', path: '/changes', roles: ['employee'] },
  { name: 'not-found', path: '/nowhere', roles: ['employee'] },
] satisfies Screen[];
