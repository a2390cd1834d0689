import { radii } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/i18n';
import { Card } from '../content/Card';
import { Stack } from '../content/layout';
import { makeStyles } from '../theme/theme';

/** Grey cards where the real ones will be. */
export function LoadingState({ cards = 3 }: { cards?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <View style={[styles.line, styles.title]} />
          <View style={styles.line} />
          <View style={[styles.line, styles.last]} />
        </Card>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  line: { width: '85%', height: 10, borderRadius: radii.round, backgroundColor: colors.soft },
  title: { width: '55%', height: 14 },
  last: { width: '35%' },
}));
