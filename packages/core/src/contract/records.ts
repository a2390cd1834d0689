import type { ClientRequest } from '../entities/clientRequest';
import type { Task } from '../entities/task';
import type { RowsByEntity } from './sync';

/** What can be searched for, and opened after it has left a device's window. */
export const recordEntities = ['task', 'clientRequest'] as const;
export type RecordEntity = (typeof recordEntities)[number];

export interface RecordKey {
  entity: RecordEntity;
  id: string;
}

/** A record with all that its screen shows. Without rows, it is gone or out of the caller's view. */
export interface Family {
  /** The rows are at least as new as a pull with this cursor. */
  cursor: string;
  rows: RowsByEntity;
}

export interface OlderSearch {
  q: string;
  /** Without it, both are searched. */
  entity?: RecordEntity;
}

export interface OlderRequests {
  requests: ClientRequest[];
}

export interface OlderRecords extends OlderRequests {
  tasks: Task[];
  nextPage: number | null;
}
