import { field } from '@crewlark/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

/** Choices that belong to the device, whoever is signed in. */
export const preferencesSchema = z.object({
  /** Null follows the device. */
  language: field.language.nullable().catch(null),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  onboardingDismissedWorkspaceIds: z.array(z.string()).catch([]),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: preferencesSchema.parse({}),
  reducers: {
    preferred: (state, { payload }: PayloadAction<Partial<Preferences>>) =>
      void Object.assign(state, payload),
  },
});
