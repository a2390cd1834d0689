import { spaces } from '@crewlark/theme';
import { StyleSheet } from 'react-native';
import { styleEach } from './theme';

// Static styles compile to CSS classes in browsers, and are compared by identity on phones.
export const gaps = StyleSheet.create(styleEach(spaces, (gap) => ({ gap })));
export const paddings = StyleSheet.create(styleEach(spaces, (padding) => ({ padding })));
