-- Up Migration

CREATE TABLE account (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- An e-mail address in lower case, or a phone number in international form.
  address text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);

CREATE TABLE sign_in_code (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  address_hash text NOT NULL,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL,
  used boolean NOT NULL DEFAULT false,
  -- For each wrong try, a hash of where it came from.
  wrong_tries text[] NOT NULL DEFAULT '{}'
);
CREATE INDEX ON sign_in_code (address_hash);

CREATE TABLE sign_in (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES account ON DELETE CASCADE,
  -- The newest generation of refresh token that has been used.
  generation integer NOT NULL DEFAULT 0,
  refreshed_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in (user_id);

CREATE TABLE refresh_token (
  hash text PRIMARY KEY,
  sign_in_id uuid NOT NULL REFERENCES sign_in ON DELETE CASCADE,
  generation integer NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON refresh_token (sign_in_id);

-- The layout that rate-limiter-flexible expects.
CREATE TABLE rate_limit (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
