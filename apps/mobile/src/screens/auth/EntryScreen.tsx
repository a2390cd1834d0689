import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSession } from '@/store';
import { CreateWorkspaceScreen } from './CreateWorkspaceScreen';
import { JoinScreen } from './JoinScreen';
import { SignInScreen } from './SignInScreen';
import { WelcomeScreen } from './WelcomeScreen';

/** Replaces the current route's screen for a user who has no session or no membership. */
export function EntryScreen(): ReactNode {
  const { name, params = {} } = useRoute();
  const { account } = useSession();

  if (!account) return <SignInScreen isInvited={name === 'Join'} />;
  if (name === 'Join') return <JoinScreen params={params} />;
  return name === 'CreateWorkspace' ? <CreateWorkspaceScreen /> : <WelcomeScreen />;
}
