import { photosOf, type Verification } from '@crewlark/core';
import type { ReactNode } from 'react';
import { Pill, Row, Stack } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useRows } from '@/store';
import { CheckBanner } from './CheckBanner';
import { PhotoRow } from './PhotoRow';

/** A submission's photos, what is known of where they came from, and the verdict. */
export function Evidence({ submission }: { submission: Verification }): ReactNode {
  const { t } = useTranslation();
  const photos = useRows((rows) => photosOf(rows, submission));
  const fromLibrary = photos.some(({ source }) => source === 'library');
  return (
    <Stack>
      <PhotoRow photos={photos} />
      {(fromLibrary || submission.reusedPhoto) && (
        <Row wrap>
          {fromLibrary && <Pill icon="images" label={t('proof.fromLibrary')} />}
          {submission.reusedPhoto && <Pill icon="copy" tone="red" label={t('proof.reused')} />}
        </Row>
      )}
      <Stack aria-live="polite">
        <CheckBanner submission={submission} />
      </Stack>
    </Stack>
  );
}
