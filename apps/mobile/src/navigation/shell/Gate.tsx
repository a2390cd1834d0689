import {
  CommonActions,
  type NavigationProp,
  NavigationProvider,
  type NavigationState,
  type ParamListBase,
  useNavigation,
} from '@react-navigation/native';
import { type ReactNode, useEffect, useRef } from 'react';
import { Stack } from '@/components/ui';
import { EntryScreen } from '@/screens/auth/EntryScreen';
import { FirstLoadScreen } from '@/screens/auth/FirstLoadScreen';
import { OpenInAppBar } from '@/screens/auth/OpenInAppBar';
import { useMembership, useSession, WorkspaceProvider } from '@/store';
import { pathOf } from '../links';
import { TABS } from '../places';
import { AppFrame } from './AppFrame';

interface Props {
  state: NavigationState;
  descriptors: Record<string, { navigation: NavigationProp<ParamListBase> }>;
  children: ReactNode;
}

/**
 * Renders the app for a member of a workspace, and `EntryScreen` for anyone else. The navigation
 * state is kept meanwhile, so a link opens after sign-in.
 */
export function Gate({ state, descriptors, children }: Props): ReactNode {
  const signedIn = useSession().account !== null;
  const memberId = useMembership()?.memberId;
  useFreshStart(signedIn, memberId);

  if (memberId) {
    return (
      <WorkspaceProvider firstLoad={<FirstLoadScreen />}>
        <AppFrame state={state}>{children}</AppFrame>
      </WorkspaceProvider>
    );
  }

  const route = state.routes[state.index];
  const navigation = route && descriptors[route.key]?.navigation;
  if (!navigation) return null;
  return (
    <Stack role="main" gap={0} grow>
      {route.name === 'Join' && <OpenInAppBar path={pathOf(route.name, route.params)} />}
      <NavigationProvider key={route.key} route={route} navigation={navigation}>
        <EntryScreen />
      </NavigationProvider>
    </Stack>
  );
}

/** Goes to Today when a signed-in user enters, switches or leaves a workspace. */
function useFreshStart(signedIn: boolean, memberId: string | undefined): void {
  const { dispatch } = useNavigation();
  const before = useRef({ signedIn, memberId });
  useEffect(() => {
    if (before.current.signedIn && before.current.memberId !== memberId) {
      dispatch(CommonActions.reset({ routes: [{ name: TABS }] }));
    }
    before.current = { signedIn, memberId };
  }, [signedIn, memberId, dispatch]);
}
