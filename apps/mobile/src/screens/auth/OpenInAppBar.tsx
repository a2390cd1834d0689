import { measures } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { Button, makeStyles, Row, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { getAppLink } from '@/platform/appLink';

/** In a phone's browser, offers to open `path` in the installed app. */
export function OpenInAppBar({ path }: { path: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const href = getAppLink(path);
  if (!href) return null;
  return (
    <Row gap={12} style={styles.bar}>
      <Text variant="label" grow>
        {t('auth.openInApp.question')}
      </Text>
      {/* The browser follows `href`, so the press needs no handler. */}
      <Button
        size="small"
        variant="tinted"
        label={t('auth.openInApp.action')}
        href={href}
        onPress={() => undefined}
      />
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    paddingHorizontal: measures.margin,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}));
