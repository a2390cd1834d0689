import type { ReactNode } from 'react';
import { Avatar, CountBubble, Icon, ListCard, ListRow, Screen } from '@/components/ui';
import { joinDetails, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { type Destination, useDestinations } from '@/navigation/destinations';
import { isTab, type TabName } from '@/navigation/places';
import { useMe, useWorkspace } from '@/store';

type MenuDestination = Exclude<Destination, { name: TabName }>;

const isInMenu = (destination: Destination): destination is MenuDestination =>
  !isTab(destination.name);

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { displayName, role } = useMe();
  const workspace = useWorkspace();
  const destinations = useDestinations().filter(isInMenu);
  return (
    <Screen title={t('nav.titles.More')}>
      <ListCard>
        <ListRow
          {...nav.link('Workspaces')}
          leading={<Avatar name={displayName} size="large" />}
          title={displayName}
          subtitle={joinDetails(t(`common.roles.${role}`), workspace.name)}
          lines={2}
          trailing={<Icon name="swap-horizontal" color="blue" label={t('nav.switchWorkspace')} />}
          chevron={false}
        />
      </ListCard>
      <ListCard>
        {destinations.map((destination) => (
          <Entry key={destination.name} {...destination} />
        ))}
      </ListCard>
    </Screen>
  );
}

function Entry({ name, icon, tone, useCount }: MenuDestination): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const count = useCount();
  return (
    <ListRow
      {...nav.link(name)}
      icon={icon}
      tone={tone}
      title={t(`nav.titles.${name}`)}
      subtitle={t(`nav.hints.${name}`)}
      trailing={<CountBubble count={count} />}
    />
  );
}
