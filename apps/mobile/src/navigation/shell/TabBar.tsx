import { radii } from '@crewlark/theme';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { CountBubble, Icon, makeStyles, Tappable, Text, useWide } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { type Destination, useDestinations } from '../destinations';
import { isTab } from '../places';
import { useNav } from '../useNav';

const more = { name: 'More', icon: 'grid', useCount: () => 0 } as const;

export function TabBar({ state, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const tabs = [...useDestinations().filter(({ name }) => isTab(name)), more];
  if (useWide()) return null;

  return (
    <View
      role="navigation"
      aria-label={t('nav.main')}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 4) }]}
    >
      {tabs.map((tab) => (
        <Tab
          key={tab.name}
          name={tab.name}
          icon={tab.icon}
          useCount={tab.useCount}
          params={state.routes.find(({ name }) => name === tab.name)?.params}
          active={state.routes[state.index]?.name === tab.name}
        />
      ))}
    </View>
  );
}

interface TabProps extends Pick<Destination | typeof more, 'name' | 'icon' | 'useCount'> {
  /** Those that the tab was left with, so its filters stay. */
  params: object | undefined;
  active: boolean;
}

const Tab = memo(function Tab({ name, icon, useCount, params, active }: TabProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const nav = useNav();
  const count = useCount();
  const title = t(`nav.titles.${name}`);
  const ink = active ? 'blue' : 'quiet';
  return (
    <Tappable
      {...nav.link(name, params)}
      label={count > 0 ? `${title}, ${count}` : title}
      active={active}
      style={styles.tab}
    >
      <View>
        <Icon name={active ? icon : `${icon}-outline`} size={24} color={ink} />
        <View style={styles.count}>
          <CountBubble count={count} />
        </View>
      </View>
      <Text variant="micro" weight={active ? 'semibold' : 'regular'} color={ink} lines={1}>
        {title}
      </Text>
    </Tappable>
  );
});

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: 4,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  // Anchored by its left edge, so that a longer count grows away from the icon.
  count: { position: 'absolute', top: -6, left: 20, width: 48, alignItems: 'flex-start' },
}));
