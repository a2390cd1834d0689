import type { PhotoVerifier, Transcriber } from '@crewlark/assistant';
import type { CommandParser, Instant } from '@crewlark/core';
import type { RequestHandler } from 'express';
import type { Logger } from 'winston';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export interface SmsSender {
  send(message: { to: string; text: string }): Promise<void>;
}

export type PhotoSize = 'full' | 'thumb';

export interface PhotoRef {
  workspaceId: string;
  fileRef: string;
}

export interface PhotoStore {
  save(photo: PhotoRef, jpegs: Record<PhotoSize, Uint8Array>): Promise<void>;
  read(photo: PhotoRef, size: PhotoSize): Promise<Buffer>;
  remove(photo: PhotoRef): Promise<void>;
  removeWorkspace(workspaceId: string): Promise<void>;
}

/** What an entry point hands to the server. */
export interface Ports {
  log: Logger;
  clock(): Instant;
  mailer: Mailer;
  photos: PhotoStore;
  commandParser: CommandParser;
  /** Receives the transcripts in which `commandParser` finds no action. Rate limited as a model. */
  fallbackParser?: CommandParser;
  sms?: SmsSender;
  photoVerifier?: PhotoVerifier;
  transcriber?: Transcriber;
  /** Runs ahead of the server's own routes. */
  middleware?: RequestHandler[];
}
