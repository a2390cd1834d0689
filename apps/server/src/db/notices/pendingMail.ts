import type { Instant, Language, Notice } from '@crewlark/core';
import sql, { empty, type Sql } from 'sql-template-tag';
import { type Db, query, queryAfresh } from '../query';
import { tables } from '../tables';

/** The addressee of one e-mail. Urgent notices and the digest are separate e-mails. */
export interface Recipient {
  workspaceId: string;
  memberId: string;
  urgent: boolean;
  address: string;
  language: Language;
  workspaceName: string;
  zone: string;
}

export interface MailCutoffs {
  now: Instant;
  /** Notices created before this are never mailed. */
  minCreatedAt: Instant;
  /** Notices created after this are mailed only if urgent. */
  maxDigestCreatedAt: Instant;
}

export type PendingNotice = Notice & { actorName: string | null };

// The notice's alias is `t` because `tables.notice.fields` requires it.
const NOTICE_TABLES = sql`notice t
  JOIN member m ON m.workspace_id = t.workspace_id AND m.id = t.member_id
  LEFT JOIN mail_throttle throttle
    ON throttle.workspace_id = t.workspace_id AND throttle.member_id = t.member_id`;

/** The condition, over NOTICE_TABLES, that a notice is due to be mailed. */
const matchPending = ({ now, minCreatedAt, maxDigestCreatedAt }: MailCutoffs): Sql =>
  sql`NOT t.read AND t.created_at >= ${minCreatedAt}
      AND m.active AND m.mail_notices AND t.kind <> ALL (m.muted_notices)
      AND (throttle.retry_at > ${now}) IS NOT TRUE
      AND (t.urgent OR (t.created_at <= ${maxDigestCreatedAt}
                        AND (throttle.next_digest_at > ${now}) IS NOT TRUE))
      AND NOT EXISTS (
        SELECT FROM mailed_notice mailed
        WHERE mailed.workspace_id = t.workspace_id AND mailed.notice_id = t.id
          AND mailed.notice_created_at = t.created_at)`;

/**
 * Finds members with pending notices and an e-mail address: urgent first, then oldest first.
 * `urgentWorkspaceId` limits the result to the urgent notices of that workspace.
 */
export function findRecipients(
  db: Db,
  cutoffs: MailCutoffs,
  urgentWorkspaceId?: string,
): Promise<Recipient[]> {
  const urgentFilter = urgentWorkspaceId
    ? sql`AND t.urgent AND t.workspace_id = ${urgentWorkspaceId}`
    : empty;
  return queryAfresh(
    db,
    sql`SELECT t.workspace_id AS "workspaceId", t.member_id AS "memberId", t.urgent,
               a.address, m.language, w.name AS "workspaceName", w.timezone AS zone
        FROM ${NOTICE_TABLES}
        JOIN account a ON a.id = m.user_id AND a.address LIKE '%@%'
        JOIN workspace w ON w.workspace_id = t.workspace_id
        WHERE ${matchPending(cutoffs)} ${urgentFilter}
        GROUP BY t.workspace_id, t.member_id, t.urgent, a.address, m.language, w.name, w.timezone
        ORDER BY t.urgent DESC, min(t.created_at)`,
  );
}

/** Finds the notices for `recipient`'s e-mail, newest first. */
export function findPendingNotices(
  db: Db,
  recipient: Recipient,
  cutoffs: MailCutoffs,
): Promise<PendingNotice[]> {
  const { workspaceId, memberId, urgent } = recipient;
  return query(
    db,
    sql`SELECT ${tables.notice.fields}, actor.display_name AS "actorName"
        FROM ${NOTICE_TABLES}
        LEFT JOIN member actor ON actor.workspace_id = t.workspace_id AND actor.id = t.actor_id
          AND actor.user_id IS NOT NULL
        WHERE t.workspace_id = ${workspaceId} AND t.member_id = ${memberId} AND t.urgent = ${urgent}
          AND ${matchPending(cutoffs)}
        ORDER BY t.created_at DESC, t.id`,
  );
}

export async function markNoticesMailed(
  db: Db,
  workspaceId: string,
  notices: Notice[],
): Promise<void> {
  const input = JSON.stringify(notices.map(({ id, createdAt }) => ({ id, createdAt })));
  // A locked notice is being read, replaced or deleted and needs no row. Waiting could deadlock.
  await query(
    db,
    sql`INSERT INTO mailed_notice (workspace_id, notice_id, notice_created_at)
        SELECT t.workspace_id, t.id, input."createdAt"
        FROM json_to_recordset(${input}) AS input (id uuid, "createdAt" timestamptz)
        JOIN notice t ON t.workspace_id = ${workspaceId} AND t.id = input.id
        FOR KEY SHARE OF t SKIP LOCKED
        ON CONFLICT (workspace_id, notice_id)
        DO UPDATE SET notice_created_at = excluded.notice_created_at`,
  );
}
