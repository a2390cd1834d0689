import { radii } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Tappable, Text, useTints } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useRefused, useSyncStatus } from '@/store';
import { isDisconnected } from './isDisconnected';

/** Says when changes are not simply going through, and leads to the list of them. */
export function SyncLine(): ReactNode {
  const { t } = useTranslation();
  const tints = useTints();
  const nav = useNav();
  const { connection, waiting, storageFails } = useSyncStatus();
  const refused = useRefused().length;

  const isUnreachable = isDisconnected(connection);
  const messages = [
    isUnreachable && t(`sync.${connection}`),
    isUnreachable && waiting > 0 && t('sync.waitingCount', { count: waiting }),
    refused > 0 && t('sync.refusedCount', { count: refused }),
    storageFails && t('sync.storageFails'),
  ].filter(Boolean);
  if (messages.length === 0) return null;

  const tone = refused > 0 || storageFails ? 'red' : 'neutral';
  return (
    <View style={styles.container}>
      <Tappable {...nav.link('Changes')} slim style={[styles.line, tints[tone]]}>
        <Icon
          name={tone === 'red' ? 'alert-circle' : 'cloud-offline-outline'}
          size={16}
          color={tone}
        />
        <Text variant="caption" weight="medium" color={tone} grow>
          {messages.join(' · ')}
        </Text>
        <Icon name="chevron-forward" size={14} color={tone} />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: -8 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.small,
  },
});
