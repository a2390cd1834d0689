import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { useWide } from '../theme/useWide';

/** A list with its detail beside it when wide, and the list alone on phones. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactNode {
  const styles = useStyles();
  const wide = useWide();
  return (
    <View style={styles.split}>
      <View style={wide ? styles.list : styles.rest}>{list}</View>
      {wide && <View style={styles.rest}>{detail}</View>}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  split: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  list: {
    width: '42%',
    minWidth: 330,
    maxWidth: 460,
    borderRightWidth: 1,
    borderColor: colors.outline,
  },
  rest: { flex: 1 },
}));
