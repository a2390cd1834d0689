import {
  type Account,
  accountSchema,
  type Capabilities,
  type Joined,
  type Membership,
} from '@crewlark/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const sessionSchema = z.object({
  /** Null while nobody is signed in. */
  account: accountSchema.nullable().catch(null),
  workspaceId: z.string().nullable().catch(null),
  capabilities: z
    .object({ sms: z.boolean(), photoCheck: z.boolean(), speech: z.boolean() })
    .catch({ sms: false, photoCheck: false, speech: false }),
  /** The sign-in ended without the user asking. Their unsent work is still on the device. */
  expired: z.boolean().catch(false),
  /** The name of a workspace that the user has lost access to, until they have been told. */
  lostWorkspace: z.string().nullable().catch(null),
});
export type Session = z.infer<typeof sessionSchema>;

/** The workspace that is open: the one last chosen, or else the first. */
export const membershipOf = ({ account, workspaceId }: Session): Membership | undefined =>
  account?.memberships.find((each) => each.workspaceId === workspaceId) ?? account?.memberships[0];

export const sessionSlice = createSlice({
  name: 'session',
  initialState: sessionSchema.parse({}),
  reducers: {
    capabilitiesRead(session, { payload }: PayloadAction<Capabilities>) {
      session.capabilities = payload;
    },
    accountRead(session, { payload }: PayloadAction<Account>) {
      session.account = payload;
      session.expired = false;
    },
    workspaceJoined(session, { payload: { workspace, member } }: PayloadAction<Joined>) {
      if (!session.account) return;
      const { id: memberId, workspaceId, displayName, role } = member;
      const others = session.account.memberships.filter((each) => each.workspaceId !== workspaceId);
      const joined = { workspaceId, workspaceName: workspace.name, memberId, displayName, role };
      session.account.memberships = [...others, joined];
      session.workspaceId = workspaceId;
      session.lostWorkspace = null;
    },
    membershipUpdated(session, { payload }: PayloadAction<Membership>) {
      const stored = session.account?.memberships.find(
        ({ memberId }) => memberId === payload.memberId,
      );
      if (stored) Object.assign(stored, payload);
    },
    workspaceChosen(session, { payload }: PayloadAction<string>) {
      session.workspaceId = payload;
    },
    workspaceLeft(session, { payload }: PayloadAction<{ workspaceId: string; unasked: boolean }>) {
      if (!session.account) return;
      const { memberships } = session.account;
      const left = memberships.find((each) => each.workspaceId === payload.workspaceId);
      if (left && payload.unasked) session.lostWorkspace = left.workspaceName;
      if (!payload.unasked) session.lostWorkspace = null;
      session.account.memberships = memberships.filter((each) => each !== left);
    },
    lossAcknowledged(session) {
      session.lostWorkspace = null;
    },
    signedOut(session, { payload }: PayloadAction<{ expired: boolean }>) {
      session.account = null;
      session.lostWorkspace = null;
      session.expired = payload.expired;
    },
  },
});
