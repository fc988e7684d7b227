-- Footage that an editor has put in place of a rendered stitch video.
CREATE TABLE filmed_videos (
  id text PRIMARY KEY,
  version uuid NOT NULL UNIQUE,
  byte_count integer NOT NULL,
  duration_seconds double precision NOT NULL,
  step_start_seconds double precision[] NOT NULL,
  repeat_start_seconds double precision
);
