import {
  CommonActions,
  type NavigationAction,
  NavigationContainerRefContext,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { createContext, use, useMemo } from 'react';
import { type GestureResponderEvent, Platform } from 'react-native';
import type { Press } from '@/components/ui';
import { isDestination } from './destinations';
import { pathOf } from './links';
import { isTab, TABS } from './places';
import type { RouteName, Routes } from './routes';

/** Params may be left out where none is required. */
type Going<Result> = <Name extends RouteName>(
  name: Name,
  ...params: object extends Routes[Name] ? [params?: Routes[Name]] : [params: Routes[Name]]
) => Result;

export interface Nav {
  /** Props for a button, card or row, which make it a real link in the browser. */
  link: Going<Press>;
  open: Going<void>;
  /** Opens a screen in place of this one, as a form does once it is saved. */
  replace: Going<void>;
  back: () => void;
}

/** Set within a list and the detail beside it. */
export interface Split {
  detail: RouteName;
  pane: 'list' | 'detail';
  select: (id: string | undefined) => void;
}

export const SplitContext = createContext<Split | null>(null);

const inBrowser = Platform.OS === 'web';

/** The stack's route for a screen: the tabs share one. */
const onStack = (name: RouteName, params?: object): [name: string, params: object | undefined] =>
  isTab(name) ? [TABS, { screen: name, params }] : [name, params];

/** Goes back to the screen, if it is already open underneath. */
const returnTo = (name: RouteName, params?: object): NavigationAction =>
  CommonActions.navigate(...onStack(name, params), { pop: true });

function asksForNewTab(event: GestureResponderEvent | undefined): boolean {
  const click = event?.nativeEvent as Partial<MouseEvent> | undefined;
  return !!(click?.metaKey || click?.ctrlKey || click?.shiftKey);
}

/** Goes to any screen by name, from anywhere: in a tab, on the stack or beside its list. */
export function useNav(): Nav {
  const { dispatch } = useNavigation();
  const root = use(NavigationContainerRefContext);
  const split = use(SplitContext);

  return useMemo((): Nav => {
    function open(name: RouteName, params?: object): void {
      if (name === split?.detail) return split.select((params as { id: string }).id);

      const current = root?.getCurrentRoute();
      // The root dispatches to the focused tab navigator, so the stack does not re-render twice.
      if (isTab(name) && isTab(current?.name ?? '')) {
        return root?.dispatch(CommonActions.navigate(name, params));
      }

      // A browser's Back retraces every step, so there the stack only grows.
      const returns = !inBrowser && (isTab(name) || isDestination(name));
      const isDoubleTap = current && pathOf(current.name, current.params) === pathOf(name, params);

      if (returns) dispatch(returnTo(name, params));
      else if (!isDoubleTap) dispatch(StackActions.push(...onStack(name, params)));
    }

    return {
      open: (name, ...[params]) => open(name, params),
      link: (name, ...[params]) => ({
        href: inBrowser ? pathOf(name, params) : undefined,
        onPress(event) {
          if (asksForNewTab(event)) return;
          event?.preventDefault();
          open(name, params);
        },
      }),
      replace(name, ...[params]) {
        if (isTab(name)) dispatch(returnTo(name, params));
        else if (split) open(name, params);
        else dispatch(StackActions.replace(name, params));
      },
      back() {
        if (split?.pane === 'detail') split.select(undefined);
        else dispatch(CommonActions.goBack());
      },
    };
  }, [dispatch, root, split]);
}
