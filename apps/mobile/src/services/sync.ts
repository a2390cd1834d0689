import type { Edit, Pull, PushReply } from '@crewlark/core';
import type { Http } from './http';

// A first pull over a weak signal takes far longer than other calls.
const timeout = 60_000;

export const pullPage = async (
  http: Http,
  params: { since?: string; page?: string },
  signal: AbortSignal,
): Promise<Pull> => (await http.get<Pull>('/sync', { params, timeout, signal })).data;

export const pushEdits = async (
  http: Http,
  body: { since?: string; edits: Edit[] },
  signal: AbortSignal,
): Promise<PushReply> => (await http.post<PushReply>('/sync', body, { timeout, signal })).data;
