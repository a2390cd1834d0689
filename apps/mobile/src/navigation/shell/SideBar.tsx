import { measures, radii } from '@crewlark/theme';
import { findFocusedRoute, type NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Avatar,
  BrandMark,
  CountBubble,
  Icon,
  ListRow,
  makeStyles,
  Stack,
  Tappable,
  Text,
} from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useMe, useWorkspace } from '@/store';
import { type Destination, isDestination, useDestinations } from '../destinations';
import { useNav } from '../useNav';

/** The destination that the open screen was reached from. */
const currentDestination = ({ routes }: NavigationState): string | undefined =>
  routes
    .map((route) => (route.state && findFocusedRoute(route.state)?.name) ?? route.name)
    .findLast(isDestination);

export function SideBar({ state }: { state: NavigationState }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const nav = useNav();
  const { displayName, role } = useMe();
  const workspace = useWorkspace();
  const destinations = useDestinations();
  const current = currentDestination(state);

  return (
    <View
      role="navigation"
      aria-label={t('nav.main')}
      style={[styles.bar, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.entries}>
        <Tappable {...nav.link('Workspaces')} style={styles.brand}>
          <BrandMark size={36} />
          <Stack gap={0} grow>
            <Text variant="heading" color="blue">
              Crewlark
            </Text>
            <Text variant="caption" color="quiet" lines={1}>
              {workspace.name}
            </Text>
          </Stack>
          <Icon name="chevron-expand" size={16} color="quiet" label={t('nav.switchWorkspace')} />
        </Tappable>
        {destinations.map((destination) => (
          <Entry key={destination.name} {...destination} active={destination.name === current} />
        ))}
      </ScrollView>
      <View style={styles.account}>
        <ListRow
          leading={<Avatar name={displayName} />}
          title={displayName}
          subtitle={t(`common.roles.${role}`)}
        />
      </View>
    </View>
  );
}

function Entry({ name, icon, useCount, active }: Destination & { active: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const nav = useNav();
  const count = useCount();
  const title = t(`nav.titles.${name}`);
  const ink = active ? 'blue' : 'text';
  return (
    <Tappable
      {...nav.link(name)}
      label={count > 0 ? `${title}, ${count}` : title}
      active={active}
      style={[styles.entry, active && styles.activeEntry]}
    >
      <Icon name={`${icon}-outline`} color={ink} />
      <Text weight={active ? 'semibold' : 'regular'} color={ink} grow>
        {title}
      </Text>
      <CountBubble count={count} />
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    width: measures.sideBar,
    borderRightWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  entries: { paddingHorizontal: 12, paddingVertical: 16 },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginBottom: 12,
    padding: 8,
    borderRadius: radii.control,
  },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: measures.target,
    paddingHorizontal: 12,
    borderRadius: radii.control,
  },
  activeEntry: { backgroundColor: colors.tones.blue.tint },
  account: {
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
}));
