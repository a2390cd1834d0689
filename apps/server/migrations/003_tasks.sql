-- Up Migration

CREATE EXTENSION IF NOT EXISTS btree_gin;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- search_text and client_key are folded by the server, with the function that devices use. Devices
-- search open work themselves, so only closed rows are indexed for it.

CREATE TABLE client_request (
  LIKE synced,
  client_name text NOT NULL,
  client_phone text,
  address text,
  description text NOT NULL,
  due_at timestamptz,
  status text NOT NULL,
  created_by uuid NOT NULL,
  closed_at timestamptz,
  search_text text,
  client_key text,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id) REFERENCES workspace_clock ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, created_by) REFERENCES member
);
CREATE INDEX ON client_request (workspace_id, stamp);
CREATE INDEX ON client_request (workspace_id, closed_at);
CREATE INDEX ON client_request USING gin (workspace_id, search_text gin_trgm_ops, client_key gin_trgm_ops)
  WHERE closed_at IS NOT NULL;

CREATE TABLE task (
  LIKE synced,
  title text NOT NULL,
  description text,
  priority text NOT NULL,
  photo_required boolean NOT NULL,
  bonus_points integer NOT NULL,
  repeat_rule text NOT NULL,
  repeat_every integer NOT NULL,
  repeat_days smallint[],
  assignee_id uuid,
  group_id uuid,
  deadline timestamptz,
  request_id uuid,
  parent_task_id uuid,
  status text NOT NULL,
  postpone_count integer NOT NULL,
  created_by uuid NOT NULL,
  personal boolean NOT NULL,
  taken boolean NOT NULL,
  anchor_at timestamptz,
  slot_at timestamptz,
  previous_task_id uuid,
  opens_at timestamptz,
  born_overdue boolean NOT NULL,
  started_at timestamptz,
  stuck_at timestamptz,
  finished_at timestamptz,
  finished_by uuid,
  on_time boolean,
  submission_id uuid,
  rejected_at timestamptz,
  review_comment text,
  closed_at timestamptz,
  search_text text,
  PRIMARY KEY (workspace_id, id),
  CHECK ((closed_at IS NOT NULL) = (status IN ('done', 'cancelled'))),
  FOREIGN KEY (workspace_id) REFERENCES workspace_clock ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, assignee_id) REFERENCES member,
  FOREIGN KEY (workspace_id, created_by) REFERENCES member,
  FOREIGN KEY (workspace_id, group_id) REFERENCES "group",
  FOREIGN KEY (workspace_id, request_id) REFERENCES client_request,
  FOREIGN KEY (workspace_id, parent_task_id) REFERENCES task
);
CREATE INDEX ON task (workspace_id, stamp);
CREATE INDEX ON task (workspace_id, closed_at);
CREATE INDEX ON task (workspace_id, finished_at) WHERE status = 'done';
CREATE INDEX ON task (workspace_id, parent_task_id) WHERE parent_task_id IS NOT NULL;
CREATE INDEX ON task (workspace_id, request_id) WHERE request_id IS NOT NULL;
CREATE INDEX ON task (workspace_id, group_id) WHERE group_id IS NOT NULL;
CREATE INDEX ON task USING gin (workspace_id, search_text gin_trgm_ops) WHERE closed_at IS NOT NULL;
CREATE UNIQUE INDEX one_successor ON task (workspace_id, previous_task_id)
  WHERE previous_task_id IS NOT NULL;

CREATE TABLE checklist_item (
  LIKE synced,
  task_id uuid NOT NULL,
  text text NOT NULL,
  done boolean NOT NULL,
  "order" integer NOT NULL,
  done_by uuid,
  done_at timestamptz,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, task_id) REFERENCES task ON DELETE CASCADE
);
CREATE INDEX ON checklist_item (workspace_id, stamp);
CREATE INDEX ON checklist_item (workspace_id, task_id);

CREATE TABLE activity (
  LIKE synced,
  task_id uuid NOT NULL,
  kind text NOT NULL,
  text text,
  details jsonb NOT NULL,
  created_by uuid,
  "order" integer NOT NULL,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, task_id) REFERENCES task ON DELETE CASCADE
);
CREATE INDEX ON activity (workspace_id, stamp);
CREATE INDEX ON activity (workspace_id, task_id);

CREATE TABLE template (
  LIKE synced,
  title text NOT NULL,
  description text,
  priority text NOT NULL,
  photo_required boolean NOT NULL,
  bonus_points integer NOT NULL,
  repeat_rule text NOT NULL,
  repeat_every integer NOT NULL,
  repeat_days smallint[],
  due_time text,
  checklist text[] NOT NULL,
  subtasks jsonb NOT NULL,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id) REFERENCES workspace_clock ON DELETE CASCADE
);
