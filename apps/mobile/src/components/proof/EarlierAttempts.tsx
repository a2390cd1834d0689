import { attemptsOf, photosOf, type Verification } from '@crewlark/core';
import type { ReactNode } from 'react';
import { Stack } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useRows } from '@/store';
import { CheckBanner } from './CheckBanner';
import { Decision } from './Decision';
import { Disclosure } from './Disclosure';
import { PhotoRow } from './PhotoRow';
import { SentLine } from './SentLine';

/** A task's submissions, but for the one that is on show. */
export function EarlierAttempts({
  taskId,
  shownId,
}: {
  taskId: string;
  shownId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const attempts = useRows((rows) => attemptsOf(rows, taskId).filter(({ id }) => id !== shownId));
  if (attempts.length === 0) return null;
  return (
    <Disclosure icon="time-outline" label={t('proof.earlier', { count: attempts.length })}>
      <Stack gap={16}>
        {attempts.map((submission) => (
          <Attempt key={submission.id} submission={submission} />
        ))}
      </Stack>
    </Disclosure>
  );
}

function Attempt({ submission }: { submission: Verification }): ReactNode {
  const photos = useRows((rows) => photosOf(rows, submission));
  return (
    <Stack gap={8}>
      <SentLine submission={submission} />
      <PhotoRow photos={photos} small />
      {submission.verdict && <CheckBanner submission={submission} />}
      <Decision submission={submission} />
    </Stack>
  );
}
