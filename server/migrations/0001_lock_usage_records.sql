-- Locks a caller's quota until the transaction ends, and returns the caller's usage records from
-- first_date on: the user's or, for a guest, all of the device's.
--
-- A plain statement takes its snapshot before it waits for a lock, so it would miss the row that the
-- previous holder inserted. Each query in a volatile function takes a new snapshot, which lets one
-- statement lock, count and insert.
CREATE FUNCTION lock_usage_records(caller_device_id uuid, caller_user_id uuid, first_date date)
RETURNS SETOF usage_records VOLATILE ROWS 20 LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(hashtextextended(coalesce(caller_user_id, caller_device_id)::text, 0));
  IF caller_user_id IS NULL THEN
    RETURN QUERY SELECT * FROM usage_records WHERE device_id = caller_device_id AND date >= first_date;
  ELSE
    RETURN QUERY SELECT * FROM usage_records WHERE user_id = caller_user_id AND date >= first_date;
  END IF;
END
$$;
