import { measures, palettes } from '@crewlark/theme';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Row, SchemeContext, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { Overlay } from '@/platform/Overlay';
import type { PhotoRef } from '@/store';
import { ZoomablePhoto } from './ZoomablePhoto';

interface Props {
  photos: readonly PhotoRef[];
  /** The photo on show. Without one the viewer is closed. */
  index: number | undefined;
  onChange: (index: number | undefined) => void;
}

/** Photos at full size, over the whole screen and always on dark. */
export function PhotoViewer({ photos, index = -1, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [zoomed, setZoomed] = useState(false);
  const photo = photos[index];
  if (!photo) return null;

  const label = t('proof.photo', { number: index + 1, total: photos.length });
  function show(next: number | undefined): void {
    setZoomed(false);
    onChange(next);
  }
  const turn = (by: number): void => show((index + by + photos.length) % photos.length);

  return (
    <Overlay label={label} onRequestClose={() => show(undefined)}>
      <SchemeContext value="dark">
        <StatusBar style="light" />
        <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
          <Row gap={12} style={styles.bar}>
            <IconButton icon="close" label={t('common.close')} onPress={() => show(undefined)} />
            <Text variant="heading" grow>
              {label}
            </Text>
          </Row>
          <ZoomablePhoto
            key={index}
            photo={photo}
            label={label}
            zoomed={zoomed}
            onZoom={setZoomed}
            onSwipe={turn}
          />
          <Row gap={24} justify="center" style={styles.bar}>
            {photos.length > 1 && (
              <IconButton
                icon="chevron-back"
                label={t('proof.previous')}
                onPress={() => turn(-1)}
              />
            )}
            <IconButton
              icon={zoomed ? 'contract-outline' : 'expand-outline'}
              label={t(zoomed ? 'proof.zoomOut' : 'proof.zoomIn')}
              onPress={() => setZoomed(!zoomed)}
            />
            {photos.length > 1 && (
              <IconButton icon="chevron-forward" label={t('proof.next')} onPress={() => turn(1)} />
            )}
          </Row>
        </View>
      </SchemeContext>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: palettes.dark.page },
  bar: { paddingHorizontal: measures.margin, paddingVertical: 12 },
});
