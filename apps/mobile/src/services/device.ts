export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DeviceStorage extends KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
}

/** JPEG files, under keys like those of the storage. */
export interface DeviceFiles extends Pick<DeviceStorage, 'getAllKeys' | 'removeItem'> {
  write(key: string, jpeg: Uint8Array<ArrayBuffer>): Promise<void>;
  /** An address that an image can show. */
  uriOf(key: string): Promise<string | undefined>;
  /** The file as `FormData` takes it. */
  partOf(key: string): Promise<Blob | undefined>;
}

export type DeviceEvent = 'online' | 'offline' | 'foreground' | 'background';

/** All that the store needs from the phone or browser that it runs on. */
export interface Device {
  apiUrl: string;
  storage: DeviceStorage;
  /** Where the tokens are kept. */
  secrets: KeyValueStorage;
  /** Photos that have not reached the server. */
  files: DeviceFiles;
  /** Photos from the server. The system may clear these. */
  fileCache: DeviceFiles;
  /** The device's own clock, which may be wrong. */
  now(): number;
  randomId(): string;
  /** Runs `work` while no other browser tab runs work of the same name. */
  exclusively<T>(name: string, work: () => Promise<T>): Promise<T>;
  /** Returns the function that stops listening. */
  listen(listener: (event: DeviceEvent) => void): () => void;
}
