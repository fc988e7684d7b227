CREATE TABLE timelapses (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Also the media key of the video.
  id uuid NOT NULL,
  -- 1 once the video is stored.
  progress real NOT NULL DEFAULT 0,
  error_code text,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (owner_id, id)
);
CALL restrict_to_owner('timelapses');
GRANT SELECT ON timelapses TO crochet_user;
