-- Call this for every table that has an owner_id column. It grants nothing.
CREATE PROCEDURE restrict_to_owner(owned_table regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY', owned_table);
  EXECUTE format('CREATE POLICY owner_only ON %s USING (owner_id = (SELECT get_current_user_id()))', owned_table);
END $$;

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Set only when the user has proven ownership of the address.
  email text UNIQUE,
  is_anonymous boolean NOT NULL DEFAULT false,
  is_editor boolean NOT NULL DEFAULT false,
  tier text NOT NULL DEFAULT 'free' CHECK (tier IN ('free', 'trial', 'pro')),
  pro_expires_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  -- NULL after the account is deleted, so that its other devices receive account_deleted.
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (owner_id);
CALL restrict_to_owner('sessions');

CREATE TABLE identities (
  provider text NOT NULL CHECK (provider IN ('apple', 'google')),
  subject text NOT NULL,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Apple's refresh token, kept only to revoke it when the account is deleted.
  refresh_token text,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX ON identities (owner_id);
CALL restrict_to_owner('identities');

CREATE TABLE magic_links (
  code_hash bytea PRIMARY KEY,
  email text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE nonces (
  nonce_hash bytea PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

CREATE UNLOGGED TABLE rate_limits (
  key_hash bytea PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
