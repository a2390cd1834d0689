import { limits } from '@crewlark/core';
import { brand, radii } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconBadge, type IconName, makeStyles, Stack, Tappable, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';

const INSET = 16;
const corners = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;

/** The empty frame that the first photo will fill. */
export function Viewfinder({ icon, onPress }: { icon: IconName; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Tappable onPress={onPress} style={styles.frame}>
      {corners.map((corner) => (
        <View key={corner} style={[styles.corner, styles[corner]]} />
      ))}
      <IconBadge icon={icon} size="large" />
      <Stack gap={4} style={styles.words}>
        <Text variant="heading" align="center">
          {t('proof.capture.heading')}
        </Text>
        <Text color="quiet" align="center">
          {t('proof.capture.hint', { most: limits.photosPerProof })}
        </Text>
      </Stack>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    padding: 32,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  words: { width: '100%', maxWidth: 280 },
  corner: {
    position: 'absolute',
    width: 28,
    height: 28,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: radii.control,
    borderColor: brand.blue,
  },
  topLeft: { top: INSET, left: INSET },
  topRight: { top: INSET, right: INSET, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: INSET, right: INSET, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: INSET, left: INSET, transform: [{ rotate: '270deg' }] },
}));
