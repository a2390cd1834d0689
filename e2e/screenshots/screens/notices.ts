import type { Screen } from '../screen';

export default [
  { name: 'notices', path: '/notices' },
  { name: 'notice-settings', path: '/settings/notices' },
] satisfies Screen[];
