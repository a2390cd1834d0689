import { type ReactNode, useMemo } from 'react';
import { Banner, EmptyState, Screen, SectionedList } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { type OutboxEntry, useOutbox, useRefused, useReplica, useSyncStatus } from '@/store';
import { ChangeCard } from './ChangeCard';
import { isDisconnected } from './isDisconnected';

const asItem = (entry: OutboxEntry): { id: string; entry: OutboxEntry } => ({
  id: entry.changeId,
  entry,
});

export function ChangesScreen(): ReactNode {
  const { t } = useTranslation();
  const replica = useReplica();
  const { connection, storageFails } = useSyncStatus();
  const isUnreachable = isDisconnected(connection);
  const outbox = useOutbox();
  const refused = useRefused();
  const sections = useMemo(
    () => [
      {
        key: 'refused',
        title: t('sync.refused'),
        tone: 'red' as const,
        items: refused.map(asItem),
      },
      { key: 'waiting', title: t('sync.waiting'), items: outbox.map(asItem) },
    ],
    [outbox, refused, t],
  );

  return (
    <Screen title={t('sync.title')} body="list">
      <SectionedList
        sections={sections}
        renderItem={({ entry }) => <ChangeCard entry={entry} />}
        header={
          (storageFails || isUnreachable) && (
            <>
              {storageFails && (
                <Banner
                  tone="red"
                  title={t('sync.storageFails')}
                  message={t('sync.storageFailsHint')}
                />
              )}
              {isUnreachable && (
                <Banner
                  tone="amber"
                  icon="cloud-offline"
                  title={t(`sync.${connection}`)}
                  message={t('sync.keepWorking')}
                  action={{ label: t('common.retry'), onPress: () => void replica.sync() }}
                />
              )}
            </>
          )
        }
        empty={
          <EmptyState
            icon="cloud-done"
            tone="green"
            title={t('sync.empty.title')}
            hint={t('sync.empty.hint')}
          />
        }
      />
    </Screen>
  );
}
