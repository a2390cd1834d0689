-- Up Migration

-- Every write locks its workspace's clock and moves it on, so stamps rise in commit order.
-- All of a workspace's rows hang from this one.
CREATE TABLE workspace_clock (
  workspace_id uuid PRIMARY KEY,
  stamp timestamptz NOT NULL
);

-- The columns that every synced table has.
CREATE TYPE synced AS (
  workspace_id uuid,
  id uuid,
  created_at timestamptz,
  updated_at timestamptz,
  -- The clock's reading when the row was last written.
  stamp timestamptz,
  -- When each field was last set, by its editor's clock.
  edit_times jsonb
);

CREATE TABLE tombstone (
  workspace_id uuid REFERENCES workspace_clock ON DELETE CASCADE,
  id uuid,
  entity text,
  stamp timestamptz NOT NULL,
  PRIMARY KEY (workspace_id, id, entity)
);
CREATE INDEX ON tombstone (workspace_id, stamp, id);

-- The first result of each change, which a retry gets again.
CREATE TABLE change_receipt (
  workspace_id uuid REFERENCES workspace_clock ON DELETE CASCADE,
  change_id uuid,
  error jsonb,
  stamp timestamptz NOT NULL,
  PRIMARY KEY (workspace_id, change_id)
);

CREATE TABLE member (
  LIKE synced,
  user_id uuid REFERENCES account,
  display_name text NOT NULL,
  role text NOT NULL,
  active boolean NOT NULL,
  points integer NOT NULL,
  push_token text,
  language text NOT NULL,
  muted_notices text[] NOT NULL,
  mail_notices boolean NOT NULL,
  -- A pull from a cursor before this is answered with a fresh copy.
  reset_before timestamptz NOT NULL DEFAULT '-infinity',
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id) REFERENCES workspace_clock ON DELETE CASCADE,
  UNIQUE (user_id, workspace_id),
  CONSTRAINT one_owner EXCLUDE (workspace_id WITH =) WHERE (role = 'owner') DEFERRABLE
);

CREATE TABLE workspace (
  LIKE synced,
  name text NOT NULL,
  owner_id uuid NOT NULL,
  timezone text NOT NULL,
  week_starts_on smallint NOT NULL,
  auto_approve boolean NOT NULL,
  share_rota boolean NOT NULL,
  PRIMARY KEY (workspace_id, id),
  CHECK (id = workspace_id),
  FOREIGN KEY (workspace_id) REFERENCES workspace_clock ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, owner_id) REFERENCES member
);

CREATE TABLE invite (
  LIKE synced,
  code text NOT NULL UNIQUE,
  role text NOT NULL,
  expires_at timestamptz NOT NULL,
  used_by uuid,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id) REFERENCES workspace_clock ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, used_by) REFERENCES member
);

CREATE TABLE "group" (
  LIKE synced,
  name text NOT NULL,
  member_ids uuid[] NOT NULL,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id) REFERENCES workspace_clock ON DELETE CASCADE
);

-- The layout that socket.io's PostgreSQL adapter expects.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
