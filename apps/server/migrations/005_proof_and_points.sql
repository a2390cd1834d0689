-- Up Migration

CREATE TABLE verification (
  LIKE synced,
  task_id uuid NOT NULL,
  submission_id uuid NOT NULL CHECK (submission_id = id),
  submitted_by uuid NOT NULL,
  submitted_at timestamptz NOT NULL,
  on_time boolean,
  reused_photo boolean NOT NULL,
  check_state text NOT NULL,
  verdict text,
  confidence double precision,
  reason text,
  model text,
  reviewer_id uuid,
  final_decision text,
  auto_approved boolean NOT NULL,
  decided_at timestamptz,
  comment text,
  -- Until then, one server process has the right to ask the model.
  checking_until timestamptz,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, task_id) REFERENCES task ON DELETE CASCADE
);
CREATE INDEX ON verification (workspace_id, stamp);
CREATE INDEX ON verification (workspace_id, task_id);
CREATE INDEX ON verification (workspace_id, decided_at) WHERE final_decision = 'rejected';
CREATE INDEX ON verification (workspace_id, created_at) WHERE check_state = 'pending';

CREATE TABLE proof_photo (
  LIKE synced,
  task_id uuid NOT NULL,
  submission_id uuid NOT NULL,
  file_ref text NOT NULL,
  digest text NOT NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  "order" integer NOT NULL,
  source text NOT NULL,
  taken_at timestamptz NOT NULL,
  uploaded_by uuid NOT NULL,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, task_id) REFERENCES task ON DELETE CASCADE
);
CREATE INDEX ON proof_photo (workspace_id, stamp);
CREATE INDEX ON proof_photo (workspace_id, task_id);
CREATE INDEX ON proof_photo (workspace_id, digest);

-- Files that no proof_photo owns, yet or any more. No foreign key: they may outlive a workspace.
CREATE TABLE loose_photo (
  workspace_id uuid NOT NULL,
  file_ref text NOT NULL,
  since timestamptz NOT NULL,
  PRIMARY KEY (workspace_id, file_ref)
);

CREATE TABLE bonus_rule (
  LIKE synced,
  name text NOT NULL,
  points_on_time integer NOT NULL,
  points_late_penalty integer NOT NULL,
  monthly_target integer NOT NULL,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id) REFERENCES workspace_clock ON DELETE CASCADE
);

CREATE TABLE points_entry (
  LIKE synced,
  member_id uuid NOT NULL,
  amount integer NOT NULL,
  bonus integer NOT NULL,
  timing integer NOT NULL,
  kind text NOT NULL,
  reason text NOT NULL,
  month text NOT NULL,
  -- No foreign key: an entry outlives its task.
  task_id uuid,
  created_by uuid,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, member_id) REFERENCES member ON DELETE CASCADE
);
CREATE INDEX ON points_entry (workspace_id, stamp);
CREATE INDEX ON points_entry (workspace_id, created_at);
CREATE INDEX ON points_entry (workspace_id, member_id, month);
CREATE UNIQUE INDEX one_payout ON points_entry (workspace_id, task_id) WHERE task_id IS NOT NULL;

CREATE TABLE month_total (
  LIKE synced,
  member_id uuid NOT NULL,
  month text NOT NULL,
  points integer NOT NULL CHECK (points >= 0),
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, member_id) REFERENCES member ON DELETE CASCADE
);
CREATE INDEX ON month_total (workspace_id, stamp);
