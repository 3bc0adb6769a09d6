-- Stores a batch of uploads and publishes their events in one statement, and so with one commit.
-- Returns the 1-based number of each upload whose alert is active, is its sender's and is not locked.
WITH accepted AS (
    -- The event goes to the groups that may see its point, as in model.SOSAlert.IsPointVisible.
    SELECT upload.*, CASE WHEN trail_starts = '{}' THEN group_ids ELSE ARRAY(
        SELECT group_id FROM unnest(group_ids) AS group_id
        WHERE newest_sequence_number >= COALESCE((trail_starts ->> group_id::text)::bigint, 0)
    ) END AS group_ids
    FROM unnest($1::uuid[], $2::uuid[], $3::uuid[], $4::bigint[], $5::json[]) WITH ORDINALITY
        AS upload (sos_id, user_id, session_id, newest_sequence_number, event_payload, upload_number),
    -- The share lock makes a cancel or a leave wait for this commit.
    LATERAL (
        SELECT group_ids, trail_starts FROM sos_alerts
        WHERE id = upload.sos_id AND user_id = upload.user_id AND state = 'active'
        FOR SHARE SKIP LOCKED
    ) AS alert
), inserted AS (
    INSERT INTO sos_points (sos_id, sequence_number, lat, lng, accuracy_m, battery_percent, at)
    SELECT sos_id, sequence_number, lat, lng, accuracy_m, battery_percent, at
    FROM unnest($6::bigint[], $7::bigint[], $8::float8[], $9::float8[], $10::float8[], $11::integer[], $12::timestamptz[])
        AS point (upload_number, sequence_number, lat, lng, accuracy_m, battery_percent, at)
    JOIN accepted USING (upload_number)
    -- One insertion order prevents a deadlock with a retry on another instance.
    ORDER BY sos_id, sequence_number
    ON CONFLICT DO NOTHING
    RETURNING sos_id, sequence_number
)
SELECT upload_number, (
    -- The keys are those of event.Notification. $14 is the most groups that one may name.
    SELECT count(pg_notify($13, json_build_object(
        'kind', 'event',
        'name', 'sos:point',
        'payload', event_payload,
        'groupIds', group_ids[first_group : first_group + $14 - 1],
        'userId', CASE WHEN first_group = 1 THEN user_id END,
        'exceptSessionId', session_id
    )::text))
    FROM generate_series(1, greatest(cardinality(group_ids), 1), $14) AS first_group
    WHERE (sos_id, newest_sequence_number) IN (SELECT sos_id, sequence_number FROM inserted)
) AS notification_count
FROM accepted
