import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The share that has gone out, or why nothing is going. `trouble`: the server gave an error. */
export type UploadProgress = number | 'waiting' | 'trouble';

/** By submission. */
export type Uploads = Record<string, UploadProgress>;

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: {} as Uploads,
  reducers: {
    progressed: (state, { payload }: PayloadAction<Uploads>) => void Object.assign(state, payload),
  },
});
