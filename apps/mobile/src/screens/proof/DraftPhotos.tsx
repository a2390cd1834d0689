import type { PhotoSource } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Photo } from '@/components/proof/Photo';
import { PhotoViewer } from '@/components/proof/PhotoViewer';
import { Button, Card, IconButton, Row, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { ProofDraft } from '@/store';

interface Props {
  photos: ProofDraft['photos'];
  /** Where a retake comes from. */
  source: PhotoSource;
  onRetake: (place: number) => void;
  onRemove: (place: number) => void;
}

export function DraftPhotos({ photos, source, onRetake, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<number>();
  const retake = t(source === 'camera' ? 'proof.capture.retake' : 'proof.capture.replace');
  return (
    <>
      {photos.map((photo, place) => {
        const number = place + 1;
        const label = t('proof.photo', { number, total: photos.length });
        return (
          <Card key={photo.fileRef} padding={8} gap={4}>
            <Photo
              photo={photo}
              label={label}
              onOpen={() => setOpened(place)}
              style={photos.length === 1 ? styles.alone : styles.several}
            />
            <Row gap={0} style={styles.caption}>
              <Text variant="label" color="quiet" grow>
                {label}
              </Text>
              <Button
                variant="ghost"
                size="small"
                icon="refresh"
                label={retake}
                spokenLabel={t('proof.capture.ofPhoto', { action: retake, number })}
                onPress={() => onRetake(place)}
              />
              <IconButton
                icon="trash-outline"
                variant="plain"
                label={t('proof.capture.ofPhoto', { action: t('common.remove'), number })}
                onPress={() => onRemove(place)}
              />
            </Row>
          </Card>
        );
      })}
      <PhotoViewer photos={photos} index={opened} onChange={setOpened} />
    </>
  );
}

const styles = StyleSheet.create({
  alone: { width: '100%', aspectRatio: 1, maxHeight: 420 },
  several: { width: '100%', aspectRatio: 16 / 10, maxHeight: 320 },
  caption: { paddingLeft: 8 },
});
