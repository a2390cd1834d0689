import type {
  Contact,
  CreateWorkspaceBody,
  Invite,
  JoinWorkspaceBody,
  Language,
  Membership,
} from '@crewlark/core';
import * as accounts from '@/services/accounts';
import type { Device } from '@/services/device';
import { SignedOut } from '@/services/failure';
import { createHttp, createSignedInHttp, type Http } from '@/services/http';
import {
  clearTokens,
  createTokenSource,
  readTokens,
  saveTokens,
  type TokenSource,
} from '@/services/tokens';
import { Replica } from '../replica/replica';
import { folders, keysBelow, removeKeys, seatPrefix, userPrefix } from '../storage/keys';
import { type Preferences, preferencesSlice } from './preferencesSlice';
import { membershipOf, sessionSlice } from './sessionSlice';
import { openSessionStore, type SessionStore } from './sessionStore';

interface SignIn {
  userId: string;
  tokens: TokenSource;
  http: Http;
}

const actions = sessionSlice.actions;

/**
 * The app without its screens: who is signed in, and the replica of their open workspace. Calls
 * that need the server throw what `failureOf` reads.
 */
export class Client {
  /** Follows the session: undefined while nobody is signed in or they have no workspace. */
  replica?: Replica;

  private readonly http: Http;
  private signIn?: SignIn;
  private closing: Promise<unknown> = Promise.resolve();

  static async open(device: Device): Promise<Client> {
    const client = new Client(device, await openSessionStore(device.storage));
    void client.refresh();
    return client;
  }

  private constructor(
    readonly device: Device,
    readonly store: SessionStore,
  ) {
    this.http = createHttp(device.apiUrl);
    store.subscribe(() => this.followSession());
    this.followSession();
  }

  /** Reads the server's capabilities and the user's workspaces anew. Offline, the stored ones stand. */
  async refresh(): Promise<void> {
    const capabilities = accounts.fetchCapabilities(this.http);
    await Promise.allSettled([
      capabilities.then((read) => this.store.dispatch(actions.capabilitiesRead(read))),
      this.refreshAccount(),
    ]);
  }

  prefer(preferences: Partial<Preferences>): void {
    this.store.dispatch(preferencesSlice.actions.preferred(preferences));
  }

  async requestCode(contact: Contact, language: Language): Promise<void> {
    await accounts.requestCode(this.http, { ...contact, language });
  }

  async verifyCode(contact: Contact, code: string): Promise<void> {
    const { token, refreshToken, ...account } = await accounts.verifyCode(this.http, {
      ...contact,
      code,
    });
    await saveTokens(this.device, { userId: account.user.id, token, refreshToken });
    this.store.dispatch(actions.accountRead(account));
  }

  async createWorkspace(body: CreateWorkspaceBody): Promise<void> {
    this.store.dispatch(
      actions.workspaceJoined(await accounts.createWorkspace(this.signedIn.http, body)),
    );
  }

  async joinWorkspace(body: JoinWorkspaceBody): Promise<void> {
    this.store.dispatch(
      actions.workspaceJoined(await accounts.joinWorkspace(this.signedIn.http, body)),
    );
  }

  /** Creates an invite to the open workspace, and pulls it into the replica. */
  async createInvite(role: Invite['role']): Promise<void> {
    const { replica } = this;
    if (!replica) throw new SignedOut();
    await accounts.createInvite(replica.http, role);
    await replica.sync();
  }

  updateMembership(membership: Membership): void {
    this.store.dispatch(actions.membershipUpdated(membership));
  }

  switchWorkspace(workspaceId: string): void {
    this.store.dispatch(actions.workspaceChosen(workspaceId));
  }

  acknowledgeLostWorkspace(): void {
    this.store.dispatch(actions.lossAcknowledged());
  }

  async deleteWorkspace(workspaceId: string): Promise<void> {
    const { userId, http } = this.signedIn;
    await accounts.deleteWorkspace(http, workspaceId);
    this.store.dispatch(actions.workspaceLeft({ workspaceId, unasked: false }));
    await this.erase(seatPrefix({ userId, workspaceId }));
  }

  /** How many changes signing out would lose, in all the user's workspaces. */
  async countUnsent(): Promise<number> {
    const { replica } = this;
    const keys = await keysBelow(this.device.storage, userPrefix(this.signedIn.userId));
    const elsewhere = keys.filter(
      (key) =>
        key.includes(folders.outbox) && !(replica && key.startsWith(seatPrefix(replica.seat))),
    );
    return elsewhere.length + (replica?.store.getState().replica.outbox.length ?? 0);
  }

  /** Clears the device. Signing out everywhere needs the server; signing out here does not. */
  async signOut({ everywhere = false } = {}): Promise<void> {
    const { userId, http } = this.signedIn;
    await accounts.signOut(http, everywhere).catch((error: unknown) => {
      if (everywhere) throw error;
    });
    await this.forget(userId);
  }

  async deleteAccount(): Promise<void> {
    const { userId, http } = this.signedIn;
    await accounts.deleteAccount(http);
    await this.forget(userId);
  }

  private get signedIn(): SignIn {
    if (!this.signIn) throw new SignedOut();
    return this.signIn;
  }

  /** Goes by the tokens, so that a session which could not be read comes back by itself. */
  private async refreshAccount(): Promise<void> {
    const { account } = this.store.getState().session;
    const stored = await readTokens(this.device);
    if (!stored) return;
    const read = await accounts.fetchAccount((this.signIn ?? this.signInAs(stored.userId)).http);
    if (this.store.getState().session.account !== account) return;
    for (const { workspaceId } of account?.memberships ?? []) {
      const kept = read.memberships.some((each) => each.workspaceId === workspaceId);
      if (!kept) this.loseAccess({ userId: read.user.id, workspaceId });
    }
    this.store.dispatch(actions.accountRead(read));
  }

  private signInAs(userId: string): SignIn {
    const tokens: TokenSource = createTokenSource(this.device, {
      userId,
      refresh: (refreshToken) => accounts.refreshTokens(this.http, refreshToken),
      onEnded: () => {
        if (this.signIn?.tokens !== tokens) return;
        this.store.dispatch(actions.signedOut({ expired: true }));
        // The outbox waits for the user to sign in again.
        this.erase(userPrefix(userId), folders.copy).catch(() => undefined);
      },
    });
    return { userId, tokens, http: createSignedInHttp(this.device.apiUrl, tokens) };
  }

  private followSession(): void {
    const { session } = this.store.getState();
    const userId = session.account?.user.id;
    if (userId !== this.signIn?.userId) this.signIn = userId ? this.signInAs(userId) : undefined;

    const membership = membershipOf(session);
    if (membership?.memberId === this.replica?.seat.memberId) return;
    this.closing = Promise.all([this.closing, this.replica?.close()]);
    this.replica = membership && this.openReplica(membership);
  }

  private openReplica({
    workspaceId,
    memberId,
  }: {
    workspaceId: string;
    memberId: string;
  }): Replica {
    const { userId, tokens } = this.signedIn;
    const seat = { userId, workspaceId, memberId };
    const onAccessLost = (): void => this.loseAccess(seat);
    return new Replica({ device: this.device, seat, tokens, onAccessLost });
  }

  private loseAccess(seat: { userId: string; workspaceId: string }): void {
    this.store.dispatch(actions.workspaceLeft({ workspaceId: seat.workspaceId, unasked: true }));
    this.erase(seatPrefix(seat)).catch(() => undefined);
  }

  private async forget(userId: string): Promise<void> {
    await clearTokens(this.device);
    this.store.dispatch(actions.signedOut({ expired: false }));
    await this.erase(userPrefix(userId));
  }

  private async erase(prefix: string, folder = ''): Promise<void> {
    await this.closing;
    for (const place of [this.device.storage, this.device.files, this.device.fileCache]) {
      const keys = await keysBelow(place, prefix);
      await removeKeys(
        place,
        keys.filter((key) => key.includes(folder)),
      );
    }
  }
}
