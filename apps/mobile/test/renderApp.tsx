import { randomUUID } from 'node:crypto';
import { bonusRuleRow, memberRow, workspaceRow } from '@crewlark/core';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createApp } from '@/createApp';
import * as accounts from '@/services/accounts';
import { createLiveUpdates } from '@/services/liveUpdates';
import * as sync from '@/services/sync';

jest.mock('@/services/accounts');
jest.mock('@/services/sync');
jest.mock('@/services/liveUpdates', () => ({
  createLiveUpdates: jest.fn(() => ({
    isConnected: () => true,
    connect: jest.fn(),
    close: jest.fn(),
  })),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: () => 'crewlark://',
}));

export const NOW = '2027-03-10T09:00:00.000Z';
jest.useFakeTimers({ now: new Date(NOW) });

const workspaceId = randomUUID();

/** A row of the test workspace, with its schema's defaults. */
export const rowOf = (schema, fields) =>
  schema.parse({ id: randomUUID(), workspaceId, createdAt: NOW, updatedAt: NOW, ...fields });

export const memberWith = (role, displayName = 'Maya Reyes') =>
  rowOf(memberRow, { role, displayName, userId: randomUUID() });

const isOwner = (member) => member.role === 'owner';

function createMemoryStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

function createMemoryFiles() {
  const files = createMemoryStorage();
  const uriOf = async (key) => ((await files.getItem(key)) ? `file:///${key}` : undefined);
  return { ...files, write: files.setItem, uriOf };
}

const settle = () => act(() => jest.advanceTimersByTimeAsync(500));

export async function press(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

/** Delivers `changes` to the rendered app as a live update. The outbox must be empty. */
export async function receiveRows(changes) {
  const now = new Date().toISOString();
  sync.pullPage.mockResolvedValue({
    cursor: now,
    now,
    reset: false,
    next: null,
    changes,
    removed: {},
  });
  const [subscription] = createLiveUpdates.mock.lastCall;
  act(() => void subscription.onNudge());
  await settle();
}

/** The whole app, opened by a link and signed in to a workspace that holds `rows`. Edits stay unsent. */
export async function renderApp({
  path = '/',
  me = memberWith('manager'),
  rows = {},
  storedItems = {},
  notifier,
  signInCode = '123456',
} = {}) {
  const { id: memberId, userId, displayName, role } = me;
  const name = 'Cafe Aurora';
  const members = [me, ...(rows.member ?? [])];
  if (!members.some(isOwner)) members.push(memberWith('owner', 'Olivia Hart'));
  const ownerId = members.find(isOwner).id;
  const workspace = { id: workspaceId, name, timezone: 'Europe/Madrid', ownerId };
  const changes = {
    bonusRule: [rowOf(bonusRuleRow, {})],
    ...rows,
    workspace: [rowOf(workspaceRow, workspace)],
    member: members,
  };
  const pull = { cursor: NOW, now: NOW, reset: false, next: null, changes, removed: {} };

  accounts.fetchCapabilities.mockResolvedValue({ sms: false, photoCheck: true, speech: true });
  accounts.verifyCode.mockResolvedValue({
    token: 'token',
    refreshToken: 'refresh',
    user: { id: userId, email: 'maya@example.test', phone: null },
    memberships: [{ workspaceId, workspaceName: name, memberId, displayName, role }],
  });
  sync.pullPage.mockResolvedValue(pull);
  sync.pushEdits.mockRejectedValue(new Error('Offline'));

  const App = createApp({
    notifier,
    device: {
      apiUrl: 'http://server.invalid',
      storage: createMemoryStorage(storedItems),
      secrets: createMemoryStorage(),
      files: createMemoryFiles(),
      fileCache: createMemoryFiles(),
      now: () => Date.now(),
      randomId: randomUUID,
      exclusively: (_, work) => work(),
      listen: () => jest.fn(),
    },
  });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`crewlark:/${path}`);
  render(<App />);

  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'maya@example.test');
  await press('button', 'Send code');
  fireEvent.changeText(screen.getByLabelText('Code'), signInCode);
  await settle();
}
