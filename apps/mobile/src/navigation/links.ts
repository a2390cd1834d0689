import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type InitialState,
} from '@react-navigation/native';
import { places, routeNames, TABS } from './places';
import type { RouteName } from './routes';

type State = NonNullable<ReturnType<typeof getStateFromPath>>;
type StateRoute = State['routes'][number];

// A link cannot fill in a form on its reader's behalf.
const parse = {
  overdue: (text: string) => text === 'true',
  draft: () => undefined,
  voiceAction: () => undefined,
};

const config = {
  screens: Object.fromEntries(routeNames.map((name) => [name, { path: places[name].path, parse }])),
};

export function pathOf(name: string, params: object = {}): string {
  const shown = Object.entries(params).filter(
    ([key, value]) => key !== 'draft' && key !== 'voiceAction' && value !== undefined,
  );
  const route = { name, params: Object.fromEntries(shown) };
  return getPathFromState({ routes: [route] }, config).replace(/\b\/\?/, '?');
}

export function pathOfState(state: InitialState): string {
  const route = findFocusedRoute(state);
  return route && route.name !== TABS ? pathOf(route.name, route.params) : '/';
}

function withParents(route: StateRoute): StateRoute[] {
  const { parent } = places[route.name as RouteName];
  return parent
    ? [...withParents({ name: parent }), route]
    : [{ name: TABS, state: { routes: [route] } }];
}

/** The screen at `path` on top of its parents, so that Back works after a link or a reload. */
export function stateOfPath(path: string): State {
  const route = getStateFromPath(path, config)?.routes[0] ?? { name: 'NotFound' };
  // Sign in stands in for any screen until there is a session, and then gives way to it.
  return { routes: withParents(route.name === 'SignIn' ? { name: 'Today' } : route) };
}
