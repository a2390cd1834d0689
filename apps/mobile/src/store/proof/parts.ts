import type { Device } from '@/services/device';
import type { Http } from '@/services/http';
import type { Editor } from '../replica/editor';
import type { ReplicaStore } from '../replica/replicaStore';

/** What a replica lends to the code that handles its photos. */
export interface ProofParts {
  device: Device;
  http: Http;
  store: ReplicaStore;
  editor: Editor;
  /** Of all the replica's keys. */
  prefix: string;
  sync(): Promise<void>;
  /** Stores the outbox and the copy now. */
  save(): Promise<void>;
}
