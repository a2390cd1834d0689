import {
  type Entity,
  may,
  type Member,
  type Membership,
  type Permission,
  type Row,
  type Scope,
  type ScopeRow,
  type Snapshot,
  type Workspace,
} from '@crewlark/core';
import { shallowEqual } from 'react-redux';
import type { OutboxEntry, RefusedEntry } from './replica/outbox';
import type { Status } from './replica/statusSlice';
import type { Preferences } from './session/preferencesSlice';
import { membershipOf, type Session } from './session/sessionSlice';
import { useClient, useReplica, useSessionState, useWorkspaceState } from './StoreProvider';

export const useSession = (): Session => useSessionState((state) => state.session);

export const useMembership = (): Membership | undefined =>
  useSessionState((state) => membershipOf(state.session));

export const usePreferences = (): Preferences => useSessionState((state) => state.preferences);

/** Gives the function that makes an id for a new row. */
export const useNewId = (): (() => string) => useClient().device.randomId;

/**
 * Reads from the rows on screen. `select` runs on every change, and a result that is shallowly
 * equal renders nothing. To work through a whole table, use `useAll` with `useMemo` instead.
 */
export const useRows = <T>(select: (rows: Snapshot) => T): T =>
  useWorkspaceState(({ replica }) => select(replica.rows), shallowEqual);

const areListsEqual = <T>(a: T[], b: T[]): boolean =>
  a.length === b.length && a.every((item, index) => shallowEqual(item, b[index]));

/** `useRows` for a selector that builds a new object for each item. */
export const useDerivedList = <T>(select: (rows: Snapshot) => T[]): T[] =>
  useWorkspaceState(({ replica }) => select(replica.rows), areListsEqual);

export const useRow = <E extends Entity>(
  entity: E,
  id: string | null | undefined,
): Row<E> | undefined => useRows((rows) => rows.get(entity, id));

/** In no particular order. The array stays the same until one of its rows changes. */
export const useList = <S extends Scope>(scope: S, key: string): readonly ScopeRow<S>[] =>
  useWorkspaceState(({ replica }) => replica.rows.list(scope, key));

/** In no particular order. The array stays the same until one of its rows changes. */
export const useAll = <E extends Entity>(entity: E): readonly Row<E>[] =>
  useWorkspaceState(({ replica }) => replica.rows.all(entity));

const getProfile = ({ points, updatedAt, mutedNotices, ...fields }: Member): object => ({
  ...fields,
  mutedNotices: mutedNotices.join(),
});

const isSameProfile = (a: Member | undefined, b: Member | undefined): boolean =>
  a === b || (!!a && !!b && shallowEqual(getProfile(a), getProfile(b)));

/** Ignores changes to `points`, which every completed task causes. Read those with `useRow`. */
export const useMembers = (): readonly Member[] =>
  useWorkspaceState(
    ({ replica }) => replica.rows.all('member'),
    (a, b) => a.length === b.length && a.every((member, index) => isSameProfile(member, b[index])),
  );

// WorkspaceProvider shows its children only once these two rows are there.

/** Ignores changes to `points`, as `useMembers` does. */
export function useMe(): Member {
  const { memberId } = useReplica().seat;
  return useWorkspaceState(
    ({ replica }) => replica.rows.get('member', memberId),
    isSameProfile,
  ) as Member;
}

export const useWorkspace = (): Workspace =>
  useRow('workspace', useReplica().seat.workspaceId) as Workspace;

export function useMay(permission: Permission): boolean {
  const { memberId } = useReplica().seat;
  return useRows((rows) => may(rows.get('member', memberId) as Member, permission));
}

export const useSyncStatus = (): Status & { waiting: number } =>
  useWorkspaceState(
    ({ status, replica }) => ({ ...status, waiting: replica.outbox.length }),
    shallowEqual,
  );

/** The server clock's lead in milliseconds, rounded to seconds so that jitter causes no render. */
export const useClockOffset = (): number =>
  useWorkspaceState(({ replica }) => Math.round(replica.copy.clockOffset / 1000) * 1000);

export const useOutbox = (): readonly OutboxEntry[] =>
  useWorkspaceState(({ replica }) => replica.outbox);

/** Changes that the server refused and that were rolled back, until each is dismissed. */
export const useRefused = (): readonly RefusedEntry[] =>
  useWorkspaceState(({ replica }) => replica.refused);
