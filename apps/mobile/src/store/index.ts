// The root opens a `Client` on the device and provides it. Below `WorkspaceProvider`, screens read
// rows with the hooks and change them with `useCommit` (components/changes).
export { type Failure, failureOf } from '@/services/failure';
export * from './hooks';
export { useOnPointsEarned } from './points/useOnPointsEarned';
export { useStatement } from './points/useStatement';
export type { ProofDraft } from './proof/drafts';
export * from './proof/hooks';
export { NotifierContext } from './notifier';
export { type Committed, UNDO_MS } from './replica/editor';
export type { OutboxEntry, ProofEntry, RefusedEntry, Rejection } from './replica/outbox';
export { type Lookup, useRecord } from './replica/useRecord';
export { Client } from './session/client';
export {
  ClientContext,
  PausableWorkspace,
  useClient,
  useReplica,
  WorkspaceProvider,
} from './StoreProvider';
export * from './voice';
