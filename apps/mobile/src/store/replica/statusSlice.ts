import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `trouble`: the server answers, but with an error. */
export type Connection = 'connecting' | 'online' | 'offline' | 'trouble';

export interface Status {
  /** The stored copy and outbox have been read. */
  opened: boolean;
  connection: Connection;
  /** The last write to the device's storage failed, so unsent work would not survive a restart. */
  storageFails: boolean;
}

const initialState: Status = { opened: false, connection: 'connecting', storageFails: false };

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    statusChanged: (state, { payload }: PayloadAction<Partial<Status>>) =>
      void Object.assign(state, payload),
  },
});

export const { statusChanged } = statusSlice.actions;
