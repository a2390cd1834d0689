import type { z } from 'zod';

/** A model server, as the settings name it. */
export interface Endpoint {
  /** The whole URL, path included. */
  url: string;
  model?: string;
  key?: string;
  timeoutMs?: number;
}

export type ModelFailure = 'timeout' | 'unreachable' | 'refused' | 'oversized' | 'malformed';

/** Its message never quotes the server's answer, which may echo a key or a user's words. */
export class ModelError extends Error {
  override name = 'ModelError';
  readonly failure: ModelFailure;

  constructor(failure: ModelFailure, message: string, options?: ErrorOptions) {
    super(message, options);
    this.failure = failure;
  }
}

const DEFAULT_TIMEOUT_MS = 60_000;
const MAX_ANSWER_BYTES = 1024 * 1024;

async function readBounded(response: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > MAX_ANSWER_BYTES) throw new ModelError('oversized', 'The answer is over 1 MB');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

/** The text of the server's answer. The time limit covers reading it too. */
export async function post(endpoint: Endpoint, body: Blob | FormData): Promise<string> {
  const signal = AbortSignal.timeout(endpoint.timeoutMs ?? DEFAULT_TIMEOUT_MS);
  try {
    const response = await fetch(endpoint.url, {
      method: 'POST',
      headers: endpoint.key ? { Authorization: `Bearer ${endpoint.key}` } : {},
      body,
      signal,
      // Photos and recordings go to the server that the settings name, and to no other.
      redirect: 'manual',
    });
    if (response.ok) return await readBounded(response);
    await response.body?.cancel();
    throw new ModelError('refused', `The model server answered ${response.status}`);
  } catch (cause) {
    if (cause instanceof ModelError) throw cause;
    if (signal.aborted) throw new ModelError('timeout', 'The model server took too long');
    throw new ModelError('unreachable', 'The model server cannot be reached', { cause });
  }
}

export function readJson<Answer>(text: string, schema: z.ZodType<Answer>): Answer {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new ModelError('malformed', 'The answer is empty or not in the form that was asked for');
  }
}
