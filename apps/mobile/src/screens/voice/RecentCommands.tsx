import { compareText } from '@crewlark/core';
import type { ReactNode } from 'react';
import { ListCard, ListRow, Row, SectionHeader, Text } from '@/components/ui';
import { useFormat, useNow, useTranslation } from '@/i18n';
import { useAll } from '@/store';
import { StatusPill } from './StatusPill';

const MAX_ROW_COUNT = 10;

export function RecentCommands({ onSelect }: { onSelect: (commandId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const commands = useAll('voiceCommand')
    .toSorted((a, b) => compareText(b.createdAt, a.createdAt))
    .slice(0, MAX_ROW_COUNT);
  if (commands.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('voice.recent')} />
      <ListCard>
        {commands.map(({ id, transcript, createdAt, status }) => (
          <ListRow key={id} title={transcript} lines={2} onPress={() => onSelect(id)}>
            <Row wrap>
              <StatusPill status={status} />
              <Text variant="caption" color="quiet">
                {format.ago(createdAt, now)}
              </Text>
            </Row>
          </ListRow>
        ))}
      </ListCard>
    </>
  );
}
