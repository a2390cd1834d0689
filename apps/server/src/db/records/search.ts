import type { ClientRequest, Instant, RecordEntity, Row, Search } from '@crewlark/core';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { type Db, queryAfresh } from '../query';
import { sees, type Viewer } from '../sync/views';
import { tables } from '../tables';

/** The records that a viewer may see, and that closed too long ago to be on their device. */
export interface Archive {
  db: Db;
  viewer: Viewer;
  closedBefore: Instant;
}

const fromArchive = ({ viewer, closedBefore }: Archive, entity: RecordEntity): Sql =>
  sql`FROM ${tables[entity].name} t
      WHERE t.workspace_id = ${viewer.workspaceId} AND t.closed_at < ${closedBefore}
        AND ${sees(viewer, entity)}`;

const anywhere = (word: string): string => `%${word.replace(/[\\%_]/g, '\\$&')}%`;

const holdsAll = (column: 'search_text' | 'client_key', words: string[]): Sql =>
  join(
    words.map((word) => sql`t.${raw(column)} LIKE ${anywhere(word)}`),
    ' AND ',
  );

/** In SQL, what core's `matches` says. */
function matching({ words, digits }: Search): Sql {
  const byWords = holdsAll('search_text', words);
  return digits ? sql`(${byWords} OR ${holdsAll('search_text', [digits])})` : byWords;
}

/** From the latest back. */
export const findRecords = <E extends RecordEntity>(
  archive: Archive,
  entity: E,
  { search, offset, limit }: { search: Search; offset: number; limit: number },
): Promise<Row<E>[]> =>
  queryAfresh<Row<E>>(
    archive.db,
    // The fields are formatted outside, for this page alone and not for every match.
    sql`SELECT ${tables[entity].fields}
        FROM (SELECT * ${fromArchive(archive, entity)} AND ${matching(search)}
              ORDER BY t.closed_at DESC, t.id LIMIT ${limit} OFFSET ${offset}) t
        ORDER BY t.closed_at DESC, t.id`,
  );

/** Enough of each matching client's requests to hold their latest name, phone and address. */
export const findClientDetails = (
  archive: Archive,
  { words, limit }: { words: string[]; limit: number },
): Promise<ClientRequest[]> => {
  const kind = sql`client_key, coalesce(client_phone, '') = '', coalesce(t.address, '') = ''`;
  return queryAfresh<ClientRequest>(
    archive.db,
    sql`SELECT ${tables.clientRequest.fields}
        FROM (SELECT DISTINCT ON (${kind}) *
              ${fromArchive(archive, 'clientRequest')} AND ${holdsAll('client_key', words)}
              ORDER BY ${kind}, t.created_at DESC) t
        ORDER BY t.created_at DESC LIMIT ${limit}`,
  );
};

export const readClientRequests = (
  archive: Archive,
  { key, limit }: { key: string; limit: number },
): Promise<ClientRequest[]> =>
  queryAfresh<ClientRequest>(
    archive.db,
    sql`SELECT ${tables.clientRequest.fields}
        ${fromArchive(archive, 'clientRequest')} AND t.client_key = ${key}
        ORDER BY t.closed_at DESC LIMIT ${limit}`,
  );
