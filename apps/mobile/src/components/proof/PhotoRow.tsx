import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { PhotoRef } from '@/store';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';

/** One proof's photos side by side. Each opens full screen. */
export function PhotoRow({
  photos,
  small,
}: {
  photos: readonly PhotoRef[];
  small?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<number>();
  const frame = small ? styles.small : photos.length === 1 ? styles.alone : styles.shared;
  return (
    <Row>
      {photos.map((photo, index) => (
        <Photo
          key={index}
          photo={photo}
          label={t('proof.photo', { number: index + 1, total: photos.length })}
          onOpen={() => setOpened(index)}
          style={frame}
        />
      ))}
      <PhotoViewer photos={photos} index={opened} onChange={setOpened} />
    </Row>
  );
}

const styles = StyleSheet.create({
  alone: { flex: 1, aspectRatio: 16 / 10, maxHeight: 320 },
  shared: { flex: 1, aspectRatio: 6 / 5 },
  small: { width: 64, height: 64 },
});
