import { CommonActions, type NavigationState, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef } from 'react';
import { Stack } from '@/components/ui';
import { FirstLoadScreen } from '@/screens/auth/FirstLoadScreen';
import { JoinScreen } from '@/screens/auth/JoinScreen';
import { OpenInAppBar } from '@/screens/auth/OpenInAppBar';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { useMembership, useSession, WorkspaceProvider } from '@/store';
import { pathOf } from '../links';
import { TABS } from '../places';
import { AppFrame } from './AppFrame';

interface Props {
  state: NavigationState;
  children: ReactNode;
}

/**
 * Shows the app to the members of a workspace, and the way in to everyone else. The address stays
 * as it is meanwhile, so a link opens once its reader has signed in.
 */
export function Gate({ state, children }: Props): ReactNode {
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
  const wayIn =
    route?.name === 'Join' ? (
      <JoinScreen key={route.key} params={route.params ?? {}} />
    ) : (
      <WelcomeScreen />
    );
  return (
    <Stack role="main" gap={0} grow>
      {route?.name === 'Join' && <OpenInAppBar path={pathOf(route.name, route.params)} />}
      {signedIn ? wayIn : <SignInScreen />}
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
