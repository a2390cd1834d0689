import { DAY, HOUR, type Instant, MINUTE, plusTime, type Write, writesOf } from '@crewlark/core';
import { Mutex } from 'async-mutex';
import { recordMailFailure, recordMailSuccess, withMailLock } from '../db/notices/mailThrottle';
import {
  findPendingNotices,
  findRecipients,
  type MailCutoffs,
  markNoticesMailed,
  type Recipient,
} from '../db/notices/pendingMail';
import { renderNoticeMail } from '../mail/noticeMail';
import type { Runtime } from '../runtime';

const DIGEST_DELAY_MS = 10 * MINUTE;
const DIGEST_INTERVAL_MS = HOUR;
const MAX_NOTICE_AGE_MS = 2 * DAY;
/** Keeps a slow SMTP server from occupying every job worker. The next run sends the remainder. */
const RUN_TIMEOUT_MS = 45_000;

function getCutoffs(now: Instant): MailCutoffs {
  return {
    now,
    minCreatedAt: plusTime(now, -MAX_NOTICE_AGE_MS),
    maxDigestCreatedAt: plusTime(now, -DIGEST_DELAY_MS),
  };
}

function mailRecipient(runtime: Runtime, recipient: Recipient): Promise<void> {
  const { pool, mailer, settings, clock, log } = runtime;
  return withMailLock(pool, recipient, async (db) => {
    // Queried under the lock, because another process may have mailed them in the meantime.
    const notices = await findPendingNotices(db, recipient, getCutoffs(clock()));
    if (notices.length === 0) return;
    try {
      await mailer.send(renderNoticeMail(notices, recipient, settings.PUBLIC_URL));
    } catch (error) {
      log.warn(`Failed to mail notices to memberId ${recipient.memberId}: ${String(error)}`);
      await recordMailFailure(db, recipient, clock());
      return;
    }
    await markNoticesMailed(db, recipient.workspaceId, notices);
    const nextDigestAt = recipient.urgent ? null : plusTime(clock(), DIGEST_INTERVAL_MS);
    await recordMailSuccess(db, recipient, nextDigestAt);
  });
}

/** Mails all pending notices or, given `urgentWorkspaceId`, only that workspace's urgent ones. */
export async function mailNotices(runtime: Runtime, urgentWorkspaceId?: string): Promise<void> {
  const { pool, clock, log } = runtime;
  const timeout = AbortSignal.timeout(RUN_TIMEOUT_MS);
  for (const recipient of await findRecipients(pool, getCutoffs(clock()), urgentWorkspaceId)) {
    if (timeout.aborted) return;
    await mailRecipient(runtime, recipient).catch((error: unknown) => log.error(error));
  }
}

/**
 * Mails urgent notices as soon as this process commits them. Sends are serialized, so they use at
 * most one database connection. `stop` resolves when the queue is drained.
 */
export function startUrgentMailer(runtime: Runtime): { stop(): Promise<void> } {
  const queuedWorkspaceIds = new Set<string>();
  const mutex = new Mutex();

  function handleWrites(workspaceId: string, writes: readonly Write[]): void {
    const hasUrgentNotice = writesOf(writes, 'notice').some(({ row }) => row?.urgent && !row.read);
    if (!hasUrgentNotice || queuedWorkspaceIds.has(workspaceId)) return;
    queuedWorkspaceIds.add(workspaceId);
    void mutex.runExclusive(async () => {
      queuedWorkspaceIds.delete(workspaceId);
      await mailNotices(runtime, workspaceId).catch((error: unknown) => runtime.log.error(error));
    });
  }

  runtime.events.on('written', handleWrites);
  return {
    stop() {
      runtime.events.off('written', handleWrites);
      return mutex.waitForUnlock();
    },
  };
}
