export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DeviceStorage extends KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
}

export type DeviceEvent = 'online' | 'offline' | 'foreground' | 'background';

/** All that the store needs from the phone or browser that it runs on. */
export interface Device {
  apiUrl: string;
  storage: DeviceStorage;
  /** Where the tokens are kept. */
  secrets: KeyValueStorage;
  /** The device's own clock, which may be wrong. */
  now(): number;
  randomId(): string;
  /** Runs `work` while no other browser tab runs work of the same name. */
  exclusively<T>(name: string, work: () => Promise<T>): Promise<T>;
  /** Returns the function that stops listening. */
  listen(listener: (event: DeviceEvent) => void): () => void;
}
