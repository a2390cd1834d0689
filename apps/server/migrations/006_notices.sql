-- Up Migration

CREATE TABLE notice (
  LIKE synced,
  member_id uuid NOT NULL,
  kind text NOT NULL,
  actor_id uuid,
  task_id uuid,
  request_id uuid,
  shift_id uuid,
  details jsonb NOT NULL,
  urgent boolean NOT NULL,
  read boolean NOT NULL,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, member_id) REFERENCES member ON DELETE CASCADE
);
CREATE INDEX ON notice (workspace_id, member_id, stamp);
CREATE INDEX ON notice (workspace_id, task_id) WHERE task_id IS NOT NULL;
CREATE INDEX ON notice (workspace_id, request_id) WHERE request_id IS NOT NULL;
CREATE INDEX ON notice (workspace_id, shift_id) WHERE shift_id IS NOT NULL;

-- Jobs query across all workspaces, so these two indexes lead with the timestamp.
CREATE INDEX ON notice (created_at) WHERE NOT read;
CREATE INDEX ON task (deadline) WHERE status IN ('todo', 'in_progress', 'rejected');

-- The latest reminder processed for each task, including one that had no recipients.
CREATE TABLE reminder (
  workspace_id uuid NOT NULL,
  task_id uuid NOT NULL,
  kind text NOT NULL,
  deadline timestamptz NOT NULL,
  PRIMARY KEY (workspace_id, task_id),
  FOREIGN KEY (workspace_id, task_id) REFERENCES task ON DELETE CASCADE
);

CREATE TABLE mailed_notice (
  workspace_id uuid NOT NULL,
  notice_id uuid NOT NULL,
  -- A notice that is replaced under the same id gets a new created_at and is mailed again.
  notice_created_at timestamptz NOT NULL,
  PRIMARY KEY (workspace_id, notice_id),
  FOREIGN KEY (workspace_id, notice_id) REFERENCES notice ON DELETE CASCADE
);

-- Each member's digest rate limit and retry backoff. The row is also the lock for mailing them.
CREATE TABLE mail_throttle (
  workspace_id uuid NOT NULL,
  member_id uuid NOT NULL,
  next_digest_at timestamptz NOT NULL DEFAULT '-infinity',
  failure_count integer NOT NULL DEFAULT 0,
  retry_at timestamptz NOT NULL DEFAULT '-infinity',
  PRIMARY KEY (workspace_id, member_id),
  FOREIGN KEY (workspace_id, member_id) REFERENCES member ON DELETE CASCADE
);
