WITH viewer_groups AS (
    SELECT group_id FROM memberships WHERE user_id = @viewerID AND status = 'active'
),

-- A group with more check-ins than the page holds shows how far back the page can reach at most.
page_start AS MATERIALIZED (
    SELECT COALESCE(max(created_at), '-infinity') AS at
    FROM viewer_groups, LATERAL (
        SELECT created_at FROM check_ins
        WHERE group_id = viewer_groups.group_id AND (created_at, request_id) < (@beforeAt, @beforeID)
        ORDER BY created_at DESC OFFSET @rowLimit LIMIT 1
    ) first_beyond_page
),

-- The keys of the rows that can be on the page: at most rowLimit of each frequent kind in each
-- group, so the cost does not grow with the history. Details are read for the page alone.
candidates AS (
    SELECT recent.type, recent.at, recent.id, recent.actor_id, viewer_groups.group_id
    FROM page_start, viewer_groups, LATERAL (
        (
            SELECT 'check_in' AS type, created_at AS at, request_id AS id, user_id AS actor_id
            FROM check_ins
            WHERE group_id = viewer_groups.group_id
                AND created_at >= page_start.at AND (created_at, request_id) < (@beforeAt, @beforeID)
            ORDER BY created_at DESC, request_id DESC LIMIT @rowLimit
        ) UNION ALL (
            SELECT 'location_check', created_at, id, requester_id
            FROM location_checks
            WHERE group_id = viewer_groups.group_id AND NOT is_archived
                AND created_at >= page_start.at AND (created_at, id) < (@beforeAt, @beforeID)
            ORDER BY created_at DESC, id DESC LIMIT @rowLimit
        ) UNION ALL (
            SELECT 'nudge', created_at, id, from_id
            FROM nudges
            WHERE group_id = viewer_groups.group_id AND NOT is_archived
                AND created_at >= page_start.at AND (created_at, id) < (@beforeAt, @beforeID)
            ORDER BY created_at DESC, id DESC LIMIT @rowLimit
        )
    ) recent

    UNION ALL
    -- A membership has no id, so one is derived from its key.
    SELECT 'join', joined_at, md5(uuid_send(group_id) || uuid_send(user_id))::uuid, user_id, group_id
    FROM viewer_groups JOIN memberships USING (group_id)
    WHERE status = 'active' AND joined_at >= (SELECT at FROM page_start)

    UNION ALL
    SELECT 'sos', started_at, sos_alerts.id, user_id, group_id
    FROM viewer_groups JOIN memberships USING (group_id) JOIN sos_alerts USING (user_id)
    WHERE group_id = ANY (group_ids) AND started_at >= (SELECT at FROM page_start)

    UNION ALL
    SELECT 'sign_in', created_at, id, user_id, NULL FROM sign_ins WHERE user_id = @viewerID
),

page AS (
    SELECT type, at, id, actor_id, array_remove(array_agg(group_id), NULL) AS group_ids
    FROM candidates
    WHERE (at, id) < (@beforeAt, @beforeID)
    GROUP BY at, id, type, actor_id
    ORDER BY at DESC, id DESC LIMIT @rowLimit
)

SELECT
    CASE WHEN check_in.kind <> 'manual' THEN check_in.kind ELSE page.type END AS type,
    page.at, page.id, page.group_ids,
    page.actor_id, actor.display_name AS actor_name, actor.photo_id AS actor_photo_id,
    counterpart.id AS counterpart_id, counterpart.display_name AS counterpart_name,
    counterpart.photo_id AS counterpart_photo_id,
    check_in.has_location, check_in.place_label,
    location_checks.state AS check_state, location_checks.outcome AS check_outcome,
    location_checks.expires_at AS check_expires_at,
    sos_alerts.cancelled_at AS ended_at,
    sign_ins.device_name
FROM page
JOIN users actor ON actor.id = page.actor_id
-- A check-in can differ between its groups. The entry takes what any of the viewer's received.
LEFT JOIN LATERAL (
    SELECT kind, requester_id, bool_or(lat IS NOT NULL) OVER () AS has_location, max(place_label) OVER () AS place_label
    FROM check_ins
    WHERE page.type = 'check_in' AND user_id = page.actor_id AND request_id = page.id AND group_id = ANY (page.group_ids)
    ORDER BY kind = 'manual', group_id LIMIT 1
) check_in ON true
LEFT JOIN location_checks ON page.type = 'location_check' AND location_checks.id = page.id
LEFT JOIN nudges ON page.type = 'nudge' AND nudges.id = page.id
LEFT JOIN sos_alerts ON page.type = 'sos' AND sos_alerts.id = page.id
LEFT JOIN sign_ins ON page.type = 'sign_in' AND sign_ins.id = page.id
LEFT JOIN users counterpart ON counterpart.id = COALESCE(check_in.requester_id, location_checks.target_id, nudges.to_id)
ORDER BY page.at DESC, page.id DESC
