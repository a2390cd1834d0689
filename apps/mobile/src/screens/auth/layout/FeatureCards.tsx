import { radii, shadows } from '@crewlark/theme';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { IconBadge, makeStyles, Row, Stack, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';

/** The height of one card and its gap, at a font scale of 1. */
const CARD_SLOT_HEIGHT = 88;

const features = [
  { key: 'requests', icon: 'file-tray', tone: 'blue', alignSelf: 'flex-start', rotate: '-2deg' },
  { key: 'proof', icon: 'camera', tone: 'green', alignSelf: 'flex-end', rotate: '1.5deg' },
  { key: 'shifts', icon: 'calendar', tone: 'amber', alignSelf: 'flex-start', rotate: '-1deg' },
] as const;

/** Fills its parent with as many cards as fit, so an open keyboard leaves the space to the form. */
export function FeatureCards(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [availableHeight, setAvailableHeight] = useState(0);
  const cardCount = Math.floor(availableHeight / (CARD_SLOT_HEIGHT * Math.max(fontScale, 1)));

  return (
    <Stack
      gap={20}
      justify="center"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
    >
      {features.slice(0, cardCount).map(({ key, icon, tone, alignSelf, rotate }) => (
        <Row key={key} gap={12} style={[styles.card, { alignSelf, transform: [{ rotate }] }]}>
          <IconBadge icon={icon} tone={tone} />
          <Stack gap={0} grow>
            <Text variant="cardTitle" lines={1}>
              {t(`auth.features.${key}.title`)}
            </Text>
            <Text variant="caption" color="quiet" lines={1}>
              {t(`auth.features.${key}.hint`)}
            </Text>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    width: '88%',
    minWidth: 280,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
}));
