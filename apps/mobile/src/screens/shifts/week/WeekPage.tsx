import { type ReactNode, use } from 'react';
import { ScrollView, View } from 'react-native';
import { ContentInsetsContext, makeStyles, useWide } from '@/components/ui';

interface Props {
  /** What stands above the grid, and scrolls away. */
  children: ReactNode;
  /** The days, which stay in view over the lines. */
  heads: ReactNode;
  lines: ReactNode;
}

const HEADS = [1];

export function WeekPage({ children, heads, lines }: Props): ReactNode {
  const styles = useStyles();
  const { column, bottom } = use(ContentInsetsContext);
  const gridColumn = [column, !useWide() && styles.nearEdge];
  return (
    <ScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={HEADS} tabIndex={0}>
      <View style={[column, styles.top]}>{children}</View>
      <View style={styles.heads}>
        <View style={gridColumn}>{heads}</View>
      </View>
      <View style={[gridColumn, { paddingBottom: bottom }]}>{lines}</View>
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  top: { gap: 8, paddingBottom: 8 },
  heads: { backgroundColor: colors.page },
  nearEdge: { paddingHorizontal: 6 },
}));
