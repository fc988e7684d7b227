-- The latest state that each store reported. The primary key gives a subscription one owner at a time.
-- crochet_user gets no grant: only the billing module writes here, through the system pool.
CREATE TABLE subscriptions (
  store text NOT NULL CHECK (store IN ('appStore', 'googlePlay')),
  id text NOT NULL,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The user id that the app gave the store at the latest purchase. That user need not exist any more.
  purchaser_id text,
  -- The earlier subscription that this one supersedes.
  replaced_id text,
  is_trial boolean NOT NULL,
  renewal text NOT NULL CHECK (renewal IN ('automatic', 'cancelled', 'paymentFailed')),
  expires_at timestamptz NOT NULL,
  -- The time at which the request for this state was sent to the store.
  checked_at timestamptz NOT NULL,
  PRIMARY KEY (store, id)
);
CREATE INDEX ON subscriptions (owner_id);
CREATE INDEX ON subscriptions (replaced_id);
CALL restrict_to_owner('subscriptions');

-- Copied from the subscription that gives tier and pro_expires_at, so that a session lookup reads one row.
ALTER TABLE users ADD COLUMN subscription jsonb;
