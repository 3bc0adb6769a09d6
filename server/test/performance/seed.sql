-- Seeds a data set around one existing user. The temporary table "dataset" holds that user's id,
-- the current time and the sizes. History is spread evenly over all memberships and the last 90 days.

-- The viewer's groups come first, and group 1 is the largest.
CREATE TEMPORARY TABLE member_slots ON COMMIT DROP AS
SELECT
    row_number() OVER (ORDER BY group_number, member_number) - 1 AS slot_index,
    group_number,
    member_number,
    md5('group ' || group_number)::uuid AS group_id,
    CASE WHEN member_number = 1 AND group_number <= viewer_group_count THEN viewer_id
         ELSE md5('user ' || group_number || ' ' || member_number)::uuid END AS user_id
FROM dataset,
    generate_series(1, group_count) group_number,
    generate_series(1, CASE WHEN group_number = 1 THEN largest_group_size ELSE 5 END) member_number;
ANALYZE member_slots, dataset;

INSERT INTO users (id, email, display_name, created_at)
SELECT user_id, user_id || '@example.com', 'Member ' || slot_index, now - interval '100 days'
FROM member_slots, dataset WHERE user_id <> viewer_id;

INSERT INTO groups (id, name, invite_code, invite_code_expires_at, created_at)
SELECT group_id, 'Group ' || group_number, lpad(group_number::text, 6, '0'), now, now - interval '100 days'
FROM member_slots, dataset WHERE member_number = 1;

INSERT INTO memberships (
    group_id, user_id, status, joined_at, is_timeout_share_enabled, last_check_in_at, last_check_in_place_label,
    last_location_lat, last_location_lng, last_location_accuracy_m, last_location_at, last_location_source
)
SELECT group_id, user_id, 'active', now - interval '100 days' + slot_index * interval '1 second', true, now, 'Home',
    -34.9 + random() / 10, -56.2 + random() / 10, 12, now, 'check_in'
FROM member_slots, dataset;

-- peer_id is another member of the same group.
CREATE TEMPORARY TABLE history ON COMMIT DROP AS
SELECT entry_index, md5('entry ' || entry_index)::uuid AS id, member_slots.group_id, member_slots.user_id, peers.user_id AS peer_id,
    now - interval '90 days' * (1 - entry_index::float / check_in_count) - interval '10 minutes' AS at
FROM dataset
CROSS JOIN generate_series(1, check_in_count) entry_index
JOIN member_slots ON member_slots.slot_index = entry_index % (SELECT count(*) FROM member_slots)
JOIN member_slots peers ON peers.group_number = member_slots.group_number AND peers.member_number = member_slots.member_number % 5 + 1
ORDER BY entry_index;

INSERT INTO check_ins (id, request_id, group_id, user_id, kind, lat, lng, accuracy_m, place_label, created_at)
SELECT id, id, group_id, user_id, 'manual', -34.9 + random() / 10, -56.2 + random() / 10, 12, 'Home', at FROM history;

INSERT INTO location_shares (user_id, id, cause, group_names, place_label, created_at)
SELECT user_id, id, 'check_in', '{Group}', 'Home', at FROM history, dataset WHERE user_id = viewer_id;

-- The divisors are primes, so that every member gets its part.
INSERT INTO location_checks (id, group_id, requester_id, target_id, state, outcome, created_at, expires_at, resolved_at)
SELECT md5('check ' || id)::uuid, group_id, user_id, peer_id, 'answered', 'no_location', at, at + interval '5 minutes', at
FROM history WHERE entry_index % 19 = 0;

INSERT INTO nudges (id, group_id, from_id, to_id, created_at)
SELECT md5('nudge ' || id)::uuid, group_id, user_id, peer_id, at FROM history WHERE entry_index % 23 = 0;

INSERT INTO sos_alerts (id, user_id, group_ids, state, started_at, alerted_at, cancelled_at)
SELECT md5('alert ' || id)::uuid, user_id, ARRAY[group_id], 'cancelled', at, at, at FROM history WHERE entry_index % 499 = 0;

-- One active alert in group 1, an hour long.
INSERT INTO sos_alerts (id, user_id, group_ids, state, started_at, alerted_at)
SELECT md5('active alert')::uuid, user_id, ARRAY[group_id], 'active', now - interval '1 hour', now - interval '1 hour'
FROM member_slots, dataset WHERE slot_index = 1;

INSERT INTO sos_points (sos_id, sequence_number, lat, lng, at)
SELECT md5('active alert')::uuid, sequence_number, -34.9, -56.2, now - (240 - sequence_number) * interval '15 seconds'
FROM dataset, generate_series(1, 240) sequence_number;
