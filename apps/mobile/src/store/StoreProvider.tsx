import {
  createContext,
  type ReactNode,
  useContext,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { Provider, useSelector } from 'react-redux';
import { createPausableStore } from './replica/pausableStore';
import type { Replica } from './replica/replica';
import type { WorkspaceState } from './replica/replicaStore';
import type { Client } from './session/client';
import type { SessionState } from './session/sessionStore';

/** Provide it with the result of `Client.open`. */
export const ClientContext = createContext<Client | null>(null);
const ReplicaContext = createContext<Replica | null>(null);

function provided<T>(value: T | null, provider: string): T {
  if (!value) throw new Error(`This needs a ${provider} above it.`);
  return value;
}

export const useClient = (): Client => provided(useContext(ClientContext), 'ClientContext');

export const useReplica = (): Replica => provided(useContext(ReplicaContext), 'WorkspaceProvider');

/** `select` must give a part of the state, not something newly built. */
export function useSessionState<T>(select: (state: SessionState) => T): T {
  const { store } = useClient();
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}

export const useWorkspaceState = useSelector.withTypes<WorkspaceState>();

interface Props {
  /** Shown while the first copy is on its way. It may use `useSyncStatus` and `useReplica`. */
  firstLoad: ReactNode;
  children: ReactNode;
}

function WhenLoaded({ firstLoad, children }: Props): ReactNode {
  const { seat } = useReplica();
  const opened = useWorkspaceState(({ status }) => status.opened);
  const loaded = useWorkspaceState(({ replica }) => !!replica.rows.get('member', seat.memberId));
  if (!opened) return null;
  return loaded ? children : firstLoad;
}

/** Gives its children the open workspace. They start afresh when another is opened. */
export function WorkspaceProvider(props: Props): ReactNode {
  const client = useClient();
  const replica = useSessionState(() => client.replica);
  if (!replica) return null;
  return (
    <ReplicaContext value={replica} key={replica.seat.memberId}>
      <Provider store={replica.store}>
        <WhenLoaded {...props} />
      </Provider>
    </ReplicaContext>
  );
}

interface PausableProps {
  isPaused: boolean;
  children: ReactNode;
}

/** While `isPaused`, `children` re-render only after the workspace has stopped changing. */
export function PausableWorkspace({ isPaused, children }: PausableProps): ReactNode {
  const replica = useReplica();
  const [store] = useState(() => createPausableStore(replica.store));
  useLayoutEffect(() => store.setPaused(isPaused), [store, isPaused]);
  return <Provider store={store}>{children}</Provider>;
}
