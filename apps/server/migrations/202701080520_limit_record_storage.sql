ALTER TABLE records
  ADD parent_id uuid,
  -- The server's time of the last push. Expiry does not rely on deleted_at, which comes from a device's clock.
  ADD received_at timestamptz NOT NULL DEFAULT now(),
  -- True once the user's content has been removed from data.
  ADD is_cleared boolean NOT NULL DEFAULT false;
CREATE INDEX ON records (received_at) WHERE deleted_at IS NOT NULL;
CREATE INDEX ON records (owner_id, parent_id) WHERE parent_id IS NOT NULL AND deleted_at IS NULL;

-- The constant stands for the row and its index entries, so that the quota also bounds the number of records.
CREATE FUNCTION count_record_bytes(data text) RETURNS integer LANGUAGE sql IMMUTABLE RETURN octet_length(data) + 256;

-- The sum of count_record_bytes over the user's records.
ALTER TABLE sync_counters ADD byte_count bigint NOT NULL DEFAULT 0;
UPDATE sync_counters SET byte_count = (
  SELECT coalesce(sum(count_record_bytes(data)), 0) FROM records WHERE owner_id = sync_counters.owner_id);

DROP FUNCTION push_records;

-- Returns one row per write, in order, and stops once the returned data has reached max_bytes.
-- status is 'stored', 'unchanged' or, for a write that would grow the user's records past quota_bytes, 'rejected'.
CREATE FUNCTION push_records(user_id uuid, writes json, server_time timestamptz, max_bytes integer, quota_bytes bigint)
RETURNS TABLE (write_id uuid, status text, stored records) LANGUAGE plpgsql AS $$
DECLARE
  write_count CONSTANT integer := json_array_length(writes);
  incoming record;
  current_revision bigint;
  initial_bytes bigint;
  added_bytes bigint := 0;
  growth_bytes integer;
  returned_bytes integer := 0;
BEGIN
  PERFORM set_config('app.user_id', user_id::text, true);

  -- The counter's row lock is held until commit, so a user's revisions commit in order and no cursor skips one.
  -- Every writer of the user's records takes it first.
  INSERT INTO sync_counters (revision) VALUES (write_count)
  ON CONFLICT (owner_id) DO UPDATE SET revision = sync_counters.revision + write_count
  RETURNING revision - write_count, byte_count INTO current_revision, initial_bytes;

  FOR incoming IN
    SELECT * FROM json_to_recordset(writes) AS (
      id uuid, kind text, schema_version integer, data text, updated_at timestamptz, device_id text,
      deleted_at timestamptz, parent_id uuid, write_hash text, is_in_future boolean, seen_updated_at timestamptz,
      seen_device_id text)
  LOOP
    current_revision := current_revision + 1;
    write_id := incoming.id;
    -- For a new record every field is NULL, so no comparison with one is true.
    SELECT * INTO stored FROM records WHERE id = incoming.id;
    growth_bytes := count_record_bytes(incoming.data) - coalesce(count_record_bytes(stored.data), 0);
    IF incoming.is_in_future THEN
      -- Clamping must not move a write before the version that it replaces.
      incoming.updated_at := greatest(server_time, stored.updated_at + interval '1 millisecond');
    END IF;

    -- Skip a write that is not later, a write over a version that its client has not seen, and a clamped replay.
    IF (stored.updated_at, stored.device_id COLLATE "C") >= (incoming.updated_at, incoming.device_id)
      OR (stored.updated_at, stored.device_id COLLATE "C") > (incoming.seen_updated_at, incoming.seen_device_id)
      OR EXISTS (SELECT FROM clamped_writes WHERE write_hash = incoming.write_hash)
    THEN
      status := 'unchanged';
    ELSIF growth_bytes > 0 AND initial_bytes + added_bytes + growth_bytes > quota_bytes THEN
      status := 'rejected';
    ELSE
      status := 'stored';
      added_bytes := added_bytes + growth_bytes;
      IF incoming.is_in_future THEN
        INSERT INTO clamped_writes (write_hash, received_at) VALUES (incoming.write_hash, server_time);
      END IF;

      INSERT INTO records (
        id, kind, schema_version, data, updated_at, device_id, deleted_at, parent_id, revision, received_at)
      VALUES (incoming.id, incoming.kind, incoming.schema_version, incoming.data, incoming.updated_at,
        incoming.device_id, incoming.deleted_at, incoming.parent_id, current_revision, server_time)
      ON CONFLICT (owner_id, id) DO UPDATE
      SET kind = excluded.kind, schema_version = excluded.schema_version, data = excluded.data,
        updated_at = excluded.updated_at, device_id = excluded.device_id, deleted_at = excluded.deleted_at,
        parent_id = excluded.parent_id, revision = excluded.revision, received_at = server_time, is_cleared = false
      RETURNING * INTO stored;
    END IF;

    RETURN NEXT;
    returned_bytes := returned_bytes + coalesce(octet_length(stored.data), 0);
    EXIT WHEN returned_bytes >= max_bytes;
  END LOOP;

  IF added_bytes <> 0 THEN
    UPDATE sync_counters SET byte_count = byte_count + added_bytes WHERE owner_id = user_id;
  END IF;
END $$;
