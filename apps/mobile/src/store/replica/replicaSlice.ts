import {
  agedOut,
  compareText,
  type Context,
  entityNames,
  type Pull,
  type Put,
  replay,
  type RowsByEntity,
  Snapshot,
  withOwnWrites,
  type Write,
} from '@crewlark/core';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { OutboxEntry, RefusedEntry, Rejection } from './outbox';

/** What the server last told the device. */
export interface Copy {
  confirmed: Snapshot;
  /** Null until the first pull. */
  cursor: string | null;
  /** How far the server's clock is ahead of the device's, in milliseconds. */
  clockOffset: number;
}

export interface StoredReplica {
  copy: Copy;
  outbox: OutboxEntry[];
  refused: RefusedEntry[];
}

export interface ReplicaState extends StoredReplica {
  /** What screens show: the confirmed rows with the outbox replayed over them. */
  rows: Snapshot;
  /** The ids of older records whose families were fetched, and have not been pruned since. */
  recalled: string[];
}

export const emptyCopy: Copy = { confirmed: Snapshot.empty, cursor: null, clockOffset: 0 };

const initialState: ReplicaState = {
  copy: emptyCopy,
  outbox: [],
  refused: [],
  rows: Snapshot.empty,
  recalled: [],
};

/** The server's word on an entry. Without a refusal, it was applied. */
export interface Verdict {
  changeId: string;
  refusal?: Rejection;
}

interface Receipt {
  pages: Pull[];
  verdicts: Verdict[];
  clockOffset: number;
  context: Context;
}

const putsOf = ({ changes, removed }: Pick<Pull, 'changes' | 'removed'>): Put[] =>
  entityNames.flatMap((entity): Put[] => [
    ...(removed[entity] ?? []).map((id) => ({ entity, id, row: undefined })),
    ...(changes[entity] ?? []).map((row) => ({ entity, id: row.id, row })),
  ]);

/** Rolling back is no more than replaying without the entry. */
const replayed = (state: ReplicaState, context: Context): ReplicaState => ({
  ...state,
  rows: replay(state.copy.confirmed, context, state.outbox),
});

function withVerdicts(state: ReplicaState, verdicts: Verdict[]): ReplicaState {
  if (verdicts.length === 0) return state;
  const refusals = new Map(verdicts.map(({ changeId, refusal }) => [changeId, refusal]));
  const refused = state.outbox.flatMap((entry) => {
    const refusal = refusals.get(entry.changeId);
    return refusal ? { ...entry, refusal } : [];
  });
  return {
    ...state,
    outbox: state.outbox.filter(({ changeId }) => !refusals.has(changeId)),
    refused: refused.length > 0 ? [...state.refused, ...refused] : state.refused,
  };
}

/** Immer's drafts would slow the replay of a long outbox, so these reducers use plain state. */
const reducer =
  <P>(reduce: (state: ReplicaState, payload: P) => ReplicaState) =>
  (draft: object, { payload }: PayloadAction<P>): ReplicaState =>
    reduce(original(draft) as ReplicaState, payload);

export const replicaSlice = createSlice({
  name: 'replica',
  initialState,
  reducers: {
    /** Drops what has left the window. Also what first makes `rows` from the stored state. */
    pruned: reducer<Context>((state, context) => {
      const { copy } = state;
      const confirmed = copy.confirmed.with(agedOut(copy.confirmed, copy.cursor ?? context.now));
      return replayed({ ...state, copy: { ...copy, confirmed }, recalled: [] }, context);
    }),

    /** Adds what the copy lacks of a record's family. Pulls keep those rows current from then on. */
    recalled: reducer<{ id: string; rows: RowsByEntity; context: Context }>(
      (state, { id, rows, context }) => {
        const { confirmed } = state.copy;
        const lacking = putsOf({ changes: rows, removed: {} }).filter(
          (put) => !confirmed.get(put.entity, put.id),
        );
        const copy = { ...state.copy, confirmed: confirmed.with(lacking) };
        return replayed({ ...state, copy, recalled: [...state.recalled, id] }, context);
      },
    ),

    queued: reducer<{ entry: OutboxEntry; writes: Write[]; actorId: string }>((state, payload) => ({
      ...state,
      outbox: [...state.outbox, payload.entry],
      rows: withOwnWrites(state.rows, payload.actorId, payload.writes),
    })),

    /** Entries that another tab stored, or that could not be read before. */
    recovered: reducer<{ entries: OutboxEntry[]; context: Context }>(
      (state, { entries, context }) => {
        const outbox = [...state.outbox, ...entries].sort((a, b) => compareText(a.at, b.at));
        return replayed({ ...state, outbox }, context);
      },
    ),

    released: reducer<undefined>((state) => ({
      ...state,
      outbox: state.outbox.map((entry) =>
        entry.heldUntil ? { ...entry, heldUntil: undefined } : entry,
      ),
    })),

    /** Takes entries out with no pull: one that is undone, or one that the server never took. */
    withdrawn: reducer<{ verdicts: Verdict[]; context: Context }>((state, { verdicts, context }) =>
      replayed(withVerdicts(state, verdicts), context),
    ),

    /** An entry leaves the outbox only together with the pull that holds its effect. */
    received: reducer<Receipt>((state, { pages, verdicts, clockOffset, context }) => {
      const [first] = pages;
      if (!first) return state;
      const confirmed = (first.reset ? Snapshot.empty : state.copy.confirmed).with(
        pages.flatMap(putsOf),
      );
      const next = {
        ...withVerdicts(state, verdicts),
        copy: { confirmed, cursor: first.cursor, clockOffset },
        recalled: first.reset ? [] : state.recalled,
      };
      return confirmed === state.copy.confirmed && verdicts.length === 0
        ? next
        : replayed(next, context);
    }),

    dismissed: reducer<string>((state, changeId) => ({
      ...state,
      refused: state.refused.filter((entry) => entry.changeId !== changeId),
    })),
  },
});
