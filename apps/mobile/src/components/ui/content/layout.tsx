import type { Space } from '@crewlark/theme';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { gaps } from '../theme/spacing';
import { makeStyles } from '../theme/theme';

const alignments = StyleSheet.create({
  start: { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  end: { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
  baseline: { alignItems: 'baseline' },
});

const justifications = StyleSheet.create({
  center: { justifyContent: 'center' },
  end: { justifyContent: 'flex-end' },
  between: { justifyContent: 'space-between' },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});

interface Props extends ViewProps {
  gap?: Space;
  align?: keyof typeof alignments;
  justify?: keyof typeof justifications;
  /** Takes the free room in its parent. */
  grow?: boolean;
}

export function Stack({ gap = 12, align, justify, grow, style, ...rest }: Props): ReactNode {
  return (
    <View
      {...rest}
      style={[
        gaps[gap],
        align && alignments[align],
        justify && justifications[justify],
        grow && styles.grow,
        style,
      ]}
    />
  );
}

export function Row({ wrap, style, ...rest }: Props & { wrap?: boolean }): ReactNode {
  return (
    <Stack gap={8} align="center" {...rest} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

const useStyles = makeStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.outline },
}));

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** Its children, with a divider between each two. */
export function Divided({ children }: { children: ReactNode }): ReactNode {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}
