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
