import { createStore, del, get, keys, set } from 'idb-keyval';
import type { Device, DeviceStorage } from '@/services/device';

const store = createStore('crewlark', 'storage');

// IndexedDB, since AsyncStorage's localStorage is full at about 5 MB.
const storage: DeviceStorage = {
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  removeItem: (key) => del(key, store),
  getAllKeys: () => keys<string>(store),
};

export const deviceStorage: Pick<Device, 'storage' | 'secrets' | 'exclusively'> = {
  storage,
  secrets: storage,
  // Browsers offer locks only over HTTPS and on localhost.
  exclusively: async (name, work) =>
    window.isSecureContext ? navigator.locks.request(name, work) : work(),
};
