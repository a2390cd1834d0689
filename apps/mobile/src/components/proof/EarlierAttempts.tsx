import { attemptsOf, photosOf, type Verification } from '@crewlark/core';
import type { ReactNode } from 'react';
import { makeStyles, Stack, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useRows } from '@/store';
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

/** Renders the verdict as a caption, not a banner, to distinguish it from the latest verdict. */
function Attempt({ submission }: { submission: Verification }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const photos = useRows((rows) => photosOf(rows, submission));
  const { verdict, reason } = submission;
  return (
    <Stack gap={8} style={styles.attempt}>
      <SentLine submission={submission} />
      <PhotoRow photos={photos} small />
      {verdict && (
        <Text variant="caption" color="quiet">
          {t(`proof.check.${verdict}`)} · {reason}
        </Text>
      )}
      <Decision submission={submission} />
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  attempt: { marginLeft: 8, paddingLeft: 16, borderLeftWidth: 2, borderColor: colors.outline },
}));
