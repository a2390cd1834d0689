import { radii } from '@crewlark/theme';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Icon, makeStyles, Tappable, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { type PhotoRef, usePhoto } from '@/store';

interface Props {
  photo: PhotoRef;
  label: string;
  onOpen: () => void;
  style: StyleProp<ViewStyle>;
}

/** A thumbnail sized by `style`. A press calls `onOpen`, or retries a failed download. */
export function Photo({ photo, label, onOpen, style }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { uri, failed, retry } = usePhoto(photo, 'thumb');
  return (
    <Tappable
      label={failed ? `${label}. ${t('proof.photoMissing')}. ${t('common.retry')}` : label}
      onPress={failed ? retry : onOpen}
      style={[styles.frame, style]}
    >
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={failed ? 'refresh' : 'image-outline'} size={28} color="quiet" />
      )}
      {failed && (
        <Text variant="caption" color="quiet" align="center">
          {t('proof.photoMissing')}
        </Text>
      )}
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.soft,
    outlineOffset: 2,
  },
}));
