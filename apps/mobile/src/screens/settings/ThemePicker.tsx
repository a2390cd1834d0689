import { brand, palettes, radii, type Scheme } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, makeStyles, Row, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useClient, usePreferences } from '@/store';

const themeOptions = [
  { theme: 'light', previewSchemes: ['light'] },
  { theme: 'dark', previewSchemes: ['dark'] },
  { theme: 'system', previewSchemes: ['light', 'dark'] },
] as const;

export function ThemePicker(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const client = useClient();
  const currentTheme = usePreferences().theme;
  return (
    <Row role="radiogroup" aria-label={t('settings.theme.title')} align="stretch">
      {themeOptions.map(({ theme, previewSchemes }) => {
        const isSelected = theme === currentTheme;
        return (
          <Card
            key={theme}
            role="radio"
            active={isSelected}
            selected={isSelected}
            grow
            padding={8}
            gap={8}
            onPress={() => client.prefer({ theme })}
          >
            <View style={styles.frame}>
              {previewSchemes.map((scheme) => (
                <SchemePreview key={scheme} scheme={scheme} />
              ))}
            </View>
            <Text
              variant="label"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'blue' : 'text'}
              align="center"
            >
              {t(`settings.theme.${theme}`)}
            </Text>
          </Card>
        );
      })}
    </Row>
  );
}

/** A miniature screen in the colours of `scheme`. */
function SchemePreview({ scheme }: { scheme: Scheme }): ReactNode {
  const styles = useStyles();
  const { page, text, fieldOutline } = palettes[scheme];
  return (
    <View style={[styles.preview, { backgroundColor: page }]}>
      <View style={[styles.line, styles.heading, { backgroundColor: text }]} />
      <View style={[styles.line, { backgroundColor: fieldOutline }]} />
      <View style={[styles.line, { backgroundColor: fieldOutline }]} />
      <View style={styles.button} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  preview: { flex: 1, gap: 5, padding: 8 },
  line: { height: 5, borderRadius: radii.round },
  heading: { width: '50%' },
  button: { height: 10, marginTop: 2, borderRadius: radii.round, backgroundColor: brand.fill },
}));
