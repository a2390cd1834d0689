import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, onTestFinished, vi } from 'vitest';
import { Client } from '@/store/session/client';
import { lastCode } from '../../../../server/test/support/people';
import { createNetwork } from './network';

const ANDROID_READ_LIMIT = 2 * 1024 * 1024;

/** A device's storage. Two phones that are given the same one are two browser tabs. */
const createDisk = () => ({
  values: new Map(),
  secrets: new Map(),
  files: new Map(),
  fileCache: new Map(),
  locks: new Map(),
  fails: () => false,
});

/** What one run of the app can do to the disk. Once that run has died, it writes nothing. */
function storageOn(values, fails, run) {
  const attempt = (operation, work) => async (key, value) => {
    await null;
    if (run.dead && operation === 'write') return;
    if (fails(operation, key)) throw new Error(`Storage failed to ${operation}`);
    return work(key, value);
  };
  return {
    getItem: attempt('read', (key) => {
      if (Buffer.byteLength(values.get(key) ?? '') > ANDROID_READ_LIMIT)
        throw new Error('Row too big');
      return values.get(key) ?? null;
    }),
    getAllKeys: attempt('read', () => [...values.keys()]),
    setItem: attempt('write', (key, value) => void values.set(key, value.toWellFormed())),
    removeItem: attempt('write', (key) => void values.delete(key)),
  };
}

const filesOn = (files, run) => ({
  ...storageOn(files, () => false, run),
  write: async (key, jpeg) => void (run.dead || files.set(key, jpeg)),
  uriOf: async (key) => (files.has(key) ? key : undefined),
  partOf: async (key) => (files.has(key) ? new File([files.get(key)], 'photo.jpg') : undefined),
});

/** The app's real store and sync loop, on a network, a disk and a clock that a test controls. */
class Phone {
  clockError = 0;

  get replica() {
    return this.client.replica;
  }

  get state() {
    const { replica, status } = this.replica.store.getState();
    return { ...replica, ...status };
  }

  get session() {
    return this.client.store.getState().session;
  }

  async start() {
    const { disk } = this;
    const run = (this.run = { dead: false });
    this.client = await Client.open({
      apiUrl: this.network.url,
      storage: storageOn(disk.values, (...args) => disk.fails(...args), run),
      secrets: storageOn(disk.secrets, () => false, run),
      files: filesOn(disk.files, run),
      fileCache: filesOn(disk.fileCache, run),
      now: () => Date.parse(this.person.server.now()) + this.clockError,
      randomId: randomUUID,
      exclusively(name, work) {
        const done = (disk.locks.get(name) ?? Promise.resolve()).then(work);
        disk.locks.set(
          name,
          done.catch(() => undefined),
        );
        return done;
      },
      listen: (listener) => {
        this.emit = listener;
        return () => undefined;
      },
    });
    if (this.replica) await this.opened();
  }

  opened() {
    return vi.waitUntil(() => this.replica && this.state.opened, { interval: 1, timeout: 30_000 });
  }

  async signIn() {
    const { email, server } = this.person;
    await this.client.requestCode({ email }, 'en');
    await this.client.verifyCode({ email }, lastCode(server, email));
    await this.opened();
    await this.sync();
  }

  sync() {
    return this.replica.sync();
  }

  commit(steps, options) {
    const result = this.replica.editor.commit([steps].flat(), options);
    expect(result.error).toBeUndefined();
    return result.changeId;
  }

  /** Kills the app a moment after the last tap, with no chance to put anything away. */
  async kill() {
    await nextTurn();
    this.run.dead = true;
    await this.replica?.close();
  }

  /** Sends the app to the background, which stores its copy. */
  async putAway() {
    this.emit('background');
    await nextTurn();
  }

  async restart() {
    await this.kill();
    await this.start();
  }

  async close() {
    await this.kill();
    await this.network.close();
  }

  storedKeys(folder) {
    return [...this.disk.values.keys()].filter((key) => key.includes(`/${folder}/`));
  }
}

/** A phone on which `person` is signed in, with a stored copy. */
export async function openPhone(person, { disk = createDisk(), clockError = 0 } = {}) {
  const network = await createNetwork(person.server.url);
  const phone = Object.assign(new Phone(), { person, disk, network, clockError });
  await phone.start();
  await (phone.replica ? phone.sync() : phone.signIn());
  await phone.putAway();
  return phone;
}

/** Like `openPhone`, and closes the phone when the current test ends. */
export async function phoneOf(person, options) {
  const phone = await openPhone(person, options);
  onTestFinished(() => phone.close());
  return phone;
}
