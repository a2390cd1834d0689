import type { ReactElement } from 'react';
import { Image } from 'react-native';
import mark from '../../../assets/mark.png';

/** Crewlark's lark. It stands beside the name, so screen readers pass over it. */
export function BrandMark({ size = 40 }: { size?: number }): ReactElement {
  return <Image source={mark} style={{ width: size, height: size }} aria-hidden />;
}
