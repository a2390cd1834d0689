import { randomUUID } from 'node:crypto';
import {
  createRow,
  editRow,
  type Entity,
  entityNames,
  type Input,
  type Row,
  type Step,
  toChange,
} from '@crewlark/core';
import { catchCode, type Site } from './site';

export type Rows = { [E in Entity]: Row<E>[] };

async function sendRequest(url: string, method: string, body?: object, token?: string) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    body: isJson ? new Blob([JSON.stringify(body)], { type: 'application/json' }) : body,
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} answered ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

/** Signs in through the HTTP API, and returns the tokens, the user and their memberships. */
export async function createSession(site: Site, email: string) {
  const code = await catchCode(site, email, () =>
    sendRequest(`${site.apiUrl}/auth/request-code`, 'POST', { email }),
  );
  return sendRequest(`${site.apiUrl}/auth/verify-code`, 'POST', { email, code });
}

/** Returns an API client signed in as `email`, to create and read rows without a browser. */
export async function openAccount(site: Site, email: string) {
  const { token } = await createSession(site, email);

  /** Sends JSON or a FormData, and throws unless the server accepts it. */
  const request = (method: string, path: string, body?: object) =>
    sendRequest(site.apiUrl + path, method, body, token);

  /** Sends the steps as one change, and throws if it is refused. */
  async function push(...steps: Step[]): Promise<void> {
    const { edits } = toChange(randomUUID(), new Date().toISOString(), steps);
    const { results } = await request('POST', '/sync', { edits });
    if (results[0].error) throw new Error(`Refused: ${JSON.stringify(results[0].error)}`);
  }

  /** Creates a row, and returns its id. */
  async function create<E extends Entity>(entity: E, input: Input<E>): Promise<string> {
    const id = randomUUID();
    await push(createRow(entity, id, input));
    return id;
  }

  const edit = <E extends Entity>(entity: E, id: string, input: Input<E>) =>
    push(editRow(entity, id, input));

  /** Returns all rows that are visible to this account. */
  async function pull(): Promise<Rows> {
    const pages = [await request('GET', '/sync')];
    while (pages.at(-1).next) {
      pages.push(await request('GET', `/sync?page=${encodeURIComponent(pages.at(-1).next)}`));
    }
    return Object.fromEntries(
      entityNames.map((entity) => [entity, pages.flatMap(({ changes }) => changes[entity] ?? [])]),
    ) as Rows;
  }

  const rows = async <E extends Entity>(entity: E): Promise<Rows[E]> => (await pull())[entity];

  const row = async <E extends Entity>(entity: E, id: string): Promise<Row<E> | undefined> =>
    (await rows(entity)).find((candidate) => candidate.id === id);

  return { email, token, request, push, create, edit, pull, rows, row };
}

export type Account = Awaited<ReturnType<typeof openAccount>>;
