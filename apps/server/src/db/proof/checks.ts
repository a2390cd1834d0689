import type { Instant, Verification } from '@crewlark/core';
import sql from 'sql-template-tag';
import { type Db, query } from '../query';

export interface SubmissionRef {
  workspaceId: string;
  submissionId: string;
}

interface Claim {
  /** The states in which a check is wanted. */
  from: Verification['checkState'][];
  now: Instant;
  until: Instant;
}

/** Whether the caller, and nobody else, may now ask the model. */
export async function claimCheck(
  db: Db,
  { workspaceId, submissionId }: SubmissionRef,
  { from, now, until }: Claim,
): Promise<boolean> {
  const claimed = await query(
    db,
    sql`UPDATE verification SET checking_until = ${until}
        WHERE workspace_id = ${workspaceId} AND id = ${submissionId}
          AND check_state = ANY(${from}) AND final_decision IS NULL
          AND (checking_until IS NULL OR checking_until <= ${now})
        RETURNING id`,
  );
  return claimed.length > 0;
}

export async function releaseCheck(
  db: Db,
  { workspaceId, submissionId }: SubmissionRef,
): Promise<void> {
  await query(
    db,
    sql`UPDATE verification SET checking_until = NULL
        WHERE workspace_id = ${workspaceId} AND id = ${submissionId}`,
  );
}

export async function isBeingChecked(
  db: Db,
  { workspaceId, submissionId }: SubmissionRef,
  now: Instant,
): Promise<boolean> {
  const claims = await query(
    db,
    sql`SELECT id FROM verification
        WHERE workspace_id = ${workspaceId} AND id = ${submissionId} AND checking_until > ${now}`,
  );
  return claims.length > 0;
}

/** Proof in review that has had no check, oldest first. */
export const findUnchecked = (db: Db, before: Instant): Promise<SubmissionRef[]> =>
  query(
    db,
    sql`SELECT v.workspace_id AS "workspaceId", v.id AS "submissionId"
        FROM verification v JOIN task t ON t.workspace_id = v.workspace_id AND t.id = v.task_id
        WHERE v.check_state = 'pending' AND v.created_at < ${before}
          AND t.status = 'review' AND t.submission_id = v.id
        ORDER BY v.created_at`,
  );
