import { may, type Permission, type Role } from '@crewlark/core';
import { createContext, use } from 'react';
import type { IconName, Tone } from '@/components/ui';
import { useMe } from '@/store';
import type { Screens } from './registration';
import type { RouteName } from './routes';

/** The side bar, in order. On phones the first are tabs, and the rest stand under More. */
const destinations = [
  { name: 'Today', icon: 'sunny', tone: 'blue' },
  { name: 'Requests', icon: 'file-tray', tone: 'blue' },
  { name: 'Tasks', icon: 'checkbox', tone: 'blue' },
  { name: 'Shifts', icon: 'calendar', tone: 'blue' },
  { name: 'Review', icon: 'camera', tone: 'amber' },
  { name: 'Team', icon: 'people', tone: 'blue' },
  { name: 'Groups', icon: 'albums', tone: 'green' },
  { name: 'Templates', icon: 'copy', tone: 'blue' },
  { name: 'Bonuses', icon: 'trophy', tone: 'violet' },
  { name: 'Reports', icon: 'stats-chart', tone: 'green' },
  { name: 'Settings', icon: 'settings', tone: 'neutral' },
] as const satisfies { name: RouteName; icon: IconName; tone: Tone }[];

export type Destination = (typeof destinations)[number] & { useCount: () => number };

export const isDestination = (name: string): boolean =>
  destinations.some((destination) => destination.name === name);

/** The registered screens. A context, since some of those screens list the others. */
export const ScreensContext = createContext<Screens>({});

export const mayOpen = (member: { role: Role }, screen?: { needs?: Permission }): boolean =>
  !screen?.needs || may(member, screen.needs);

const noCount = (): number => 0;

/** The destinations that the user's role may open. */
export function useDestinations(): Destination[] {
  const screens = use(ScreensContext);
  const me = useMe();
  return destinations
    .filter(({ name }) => mayOpen(me, screens[name]))
    .map((destination) => ({
      ...destination,
      useCount: screens[destination.name]?.useCount ?? noCount,
    }));
}
