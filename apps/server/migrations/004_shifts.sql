-- Up Migration

CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE shift (
  LIKE synced,
  member_id uuid NOT NULL,
  group_id uuid,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL,
  status text NOT NULL,
  note text,
  cover_by_id uuid,
  cover_offer_ids uuid[] NOT NULL,
  PRIMARY KEY (workspace_id, id),
  CHECK (end_at > start_at AND end_at - start_at <= interval '16 hours'),
  FOREIGN KEY (workspace_id) REFERENCES workspace_clock ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, member_id) REFERENCES member,
  FOREIGN KEY (workspace_id, cover_by_id) REFERENCES member,
  FOREIGN KEY (workspace_id, group_id) REFERENCES "group",
  CONSTRAINT no_overlap
    EXCLUDE USING gist (workspace_id WITH =, member_id WITH =, tstzrange(start_at, end_at) WITH &&)
    WHERE (status <> 'declined') DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON shift (workspace_id, stamp);
CREATE INDEX ON shift (workspace_id, start_at);
CREATE INDEX ON shift (workspace_id, end_at) WHERE status <> 'done';

CREATE TABLE day_off (
  LIKE synced,
  member_id uuid NOT NULL,
  start_day date NOT NULL,
  end_day date NOT NULL CHECK (end_day >= start_day),
  status text NOT NULL,
  note text,
  answered_by uuid,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, member_id) REFERENCES member ON DELETE CASCADE
);
CREATE INDEX ON day_off (workspace_id, stamp);
