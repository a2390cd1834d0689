-- Up Migration

CREATE TABLE voice_command (
  LIKE synced,
  member_id uuid NOT NULL,
  transcript text NOT NULL,
  actions jsonb NOT NULL,
  status text NOT NULL,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, member_id) REFERENCES member ON DELETE CASCADE
);
CREATE INDEX ON voice_command (workspace_id, member_id, stamp);
