-- Images are never deleted, since saved patterns and projects keep the key of the image that they started with.
CREATE TABLE catalog_images (
  key text PRIMARY KEY,
  bytes bytea NOT NULL
);

-- seed_hash identifies the version of content/ that a row came from. An editor's write sets it to NULL, and seeding
-- never touches such a row.
CREATE TABLE catalog_patterns (
  id uuid PRIMARY KEY,
  title text NOT NULL,
  category text NOT NULL,
  image_key text REFERENCES catalog_images,
  image_source text NOT NULL,
  published_at timestamptz,
  -- json, unlike jsonb, preserves the order of the designer's keys.
  source json NOT NULL,
  summary json,
  pattern json,
  revision integer NOT NULL DEFAULT 1,
  seed_hash text,
  CHECK (published_at IS NULL OR (summary IS NOT NULL AND pattern IS NOT NULL))
);
CREATE INDEX ON catalog_patterns (published_at);

CREATE TABLE catalog_collections (
  id uuid PRIMARY KEY,
  title text NOT NULL,
  description text NOT NULL,
  tint text NOT NULL,
  banner_image_key text NOT NULL REFERENCES catalog_images,
  is_sequence boolean NOT NULL,
  pattern_ids uuid[] NOT NULL,
  default_order integer NOT NULL,
  -- The row stays, so that seeding does not add the collection again.
  is_deleted boolean NOT NULL DEFAULT false,
  revision integer NOT NULL DEFAULT 1,
  seed_hash text
);

CREATE TABLE catalog_state (
  is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
  -- Tells each server instance whether its cached catalog is current.
  change_id uuid NOT NULL DEFAULT gen_random_uuid(),
  first_seeded_at timestamptz,
  -- The editors' order of the banners. It is kept here, so that a collection that was only moved still follows content/.
  ordered_collection_ids uuid[] NOT NULL DEFAULT '{}'
);
INSERT INTO catalog_state DEFAULT VALUES;
