import type { Instant } from '@crewlark/core';
import sql, { type Sql } from 'sql-template-tag';
import type { PhotoRef } from '../../ports';
import { type Db, query } from '../query';
import { sees, type Viewer } from '../sync/views';

const refFields = sql`workspace_id AS "workspaceId", file_ref AS "fileRef"`;

const tableOf = (photos: readonly PhotoRef[]): Sql =>
  sql`unnest(${photos.map(({ workspaceId }) => workspaceId)}::uuid[],
             ${photos.map(({ fileRef }) => fileRef)}::text[])`;

export async function findVisiblePhoto(
  db: Db,
  viewer: Viewer,
  id: string,
): Promise<PhotoRef | undefined> {
  const [photo] = await query<PhotoRef>(
    db,
    sql`SELECT ${refFields} FROM proof_photo t
        WHERE workspace_id = ${viewer.workspaceId} AND id = ${id} AND ${sees(viewer, 'proofPhoto')}`,
  );
  return photo;
}

export async function markLoose(db: Db, photos: readonly PhotoRef[], now: Instant): Promise<void> {
  if (photos.length === 0) return;
  await query(
    db,
    sql`INSERT INTO loose_photo SELECT *, ${now}::timestamptz FROM ${tableOf(photos)}`,
  );
}

/** Gives those that were marked. Of two transactions that ask for one, only the first gets it. */
export const unmarkLoose = (db: Db, photos: readonly PhotoRef[]): Promise<PhotoRef[]> =>
  query(
    db,
    sql`DELETE FROM loose_photo WHERE (workspace_id, file_ref) IN (SELECT * FROM ${tableOf(photos)})
        RETURNING ${refFields}`,
  );

export const findLoose = (db: Db, before: Instant): Promise<PhotoRef[]> =>
  query(db, sql`SELECT ${refFields} FROM loose_photo WHERE since < ${before}`);

export const findWorkspacePhotos = (db: Db, workspaceId: string): Promise<PhotoRef[]> =>
  query(db, sql`SELECT ${refFields} FROM proof_photo WHERE workspace_id = ${workspaceId}`);
