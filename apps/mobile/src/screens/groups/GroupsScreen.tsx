import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSortedGroups } from '@/components/people/options';
import { type Action, EmptyState, Fab, Screen } from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation';
import { useMay } from '@/store';
import { GroupSheet } from './GroupSheet';
import { GroupTile } from './GroupTile';

export function GroupsScreen({ params }: ScreenProps<'Groups'>): ReactNode {
  const { t } = useTranslation();
  const groups = useSortedGroups();
  const [creating, setCreating] = useState(false);
  const createAction: Action | undefined = useMay('group.manage')
    ? { label: t('groups.new'), icon: 'add', onPress: () => setCreating(true) }
    : undefined;

  return (
    <Screen title={t('groups.title')} fab={createAction && <Fab {...createAction} />}>
      {groups.length === 0 ? (
        <EmptyState
          icon="albums"
          tone="green"
          title={t('groups.empty.title')}
          hint={t(createAction ? 'groups.empty.hint' : 'groups.empty.employeeHint')}
          action={createAction}
        />
      ) : (
        <View style={styles.grid}>
          {groups.map((group) => (
            <View key={group.id} style={styles.cell}>
              <GroupTile group={group} selected={group.id === params.selected} />
            </View>
          ))}
        </View>
      )}
      {creating && <GroupSheet onClose={() => setCreating(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6, rowGap: 12 },
  cell: { width: '50%', paddingHorizontal: 6, flexDirection: 'row' },
});
