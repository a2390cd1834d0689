import { SearchScreen } from '@/screens/search/SearchScreen';
import type { Screens } from '../registration';

export const search: Screens = { Search: { component: SearchScreen } };
