-- +goose Up
CREATE TABLE groups (
    id                     uuid PRIMARY KEY,
    name                   text NOT NULL,
    invite_code            text NOT NULL UNIQUE,
    invite_code_expires_at timestamptz NOT NULL,
    created_at             timestamptz NOT NULL
);

-- A membership holds the member's latest check-in and pin, so that reading a group scans no history.
-- During an SOS the pin is the alert's newest point, which is copied here when the alert is cancelled.
CREATE TABLE memberships (
    group_id                  uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    user_id                   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    status                    text NOT NULL CHECK (status IN ('active', 'left')),
    joined_at                 timestamptz NOT NULL,
    -- Kept on rejoining: a check-in captured before this time stores no coordinates.
    left_at                   timestamptz,
    is_timeout_share_enabled  boolean NOT NULL,
    last_check_in_at          timestamptz,
    last_check_in_place_label text,
    last_check_timed_out_at   timestamptz,
    last_location_lat         double precision,
    last_location_lng         double precision,
    last_location_accuracy_m  double precision,
    last_location_at          timestamptz,
    last_location_source      text,
    PRIMARY KEY (group_id, user_id)
);
CREATE INDEX ON memberships (user_id);

-- The request ids that have been processed. A row outlives its check-ins, so that a repeated
-- request cannot restore what leaving a group erased.
CREATE TABLE check_in_requests (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id      uuid NOT NULL,
    PRIMARY KEY (user_id, id)
);

CREATE TABLE check_ins (
    id           uuid PRIMARY KEY,
    request_id   uuid NOT NULL,
    group_id     uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind         text NOT NULL CHECK (kind IN ('manual', 'check_response', 'timeout_share')),
    lat          double precision,
    lng          double precision,
    accuracy_m   double precision,
    place_label  text,
    requester_id uuid REFERENCES users ON DELETE SET NULL,
    created_at   timestamptz NOT NULL,
    UNIQUE (user_id, request_id, group_id),
    CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX ON check_ins (group_id, user_id, created_at DESC);
CREATE INDEX ON check_ins (group_id, created_at DESC, request_id DESC) INCLUDE (user_id);
CREATE INDEX ON check_ins (created_at) WHERE lat IS NOT NULL;
CREATE INDEX ON check_ins (requester_id) WHERE requester_id IS NOT NULL;

CREATE TABLE location_checks (
    id                   uuid PRIMARY KEY,
    group_id             uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    requester_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    target_id            uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    state                text NOT NULL CHECK (state IN ('pending', 'answered', 'timed_out', 'cancelled')),
    outcome              text NOT NULL CHECK (outcome IN ('none', 'waiting', 'location_shared', 'no_location')),
    created_at           timestamptz NOT NULL,
    expires_at           timestamptz NOT NULL,
    resolved_at          timestamptz,
    resolved_check_in_id uuid REFERENCES check_ins ON DELETE SET NULL,
    -- Set when either user leaves the group: the check is no longer listed, but can be read by its id.
    is_archived          boolean NOT NULL DEFAULT false
);
CREATE UNIQUE INDEX ON location_checks (requester_id, target_id) WHERE state = 'pending';
CREATE INDEX ON location_checks (expires_at) WHERE resolved_at IS NULL;
CREATE INDEX ON location_checks (target_id) WHERE resolved_at IS NULL;
CREATE INDEX ON location_checks (group_id, created_at DESC, id DESC);
CREATE INDEX ON location_checks (requester_id, created_at DESC);
CREATE INDEX ON location_checks (target_id, created_at DESC);
CREATE INDEX ON location_checks (resolved_check_in_id) WHERE resolved_check_in_id IS NOT NULL;

CREATE TABLE nudges (
    id          uuid PRIMARY KEY,
    group_id    uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    from_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    to_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at  timestamptz NOT NULL,
    -- Set when either user leaves the group: the nudge is no longer listed, but counts for the pair's limit.
    is_archived boolean NOT NULL DEFAULT false
);
CREATE INDEX ON nudges (group_id, created_at DESC, id DESC);
CREATE INDEX ON nudges (from_id, created_at DESC);
CREATE INDEX ON nudges (to_id, created_at DESC);

-- The owner's record of each share. It holds no coordinates, so it outlives pins and groups.
CREATE TABLE location_shares (
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- For an SOS, the id of the alert.
    id           uuid NOT NULL,
    cause        text NOT NULL CHECK (cause IN ('check_in', 'check_response', 'timeout_share', 'sos')),
    group_names  text[] NOT NULL,
    requester_id uuid REFERENCES users ON DELETE SET NULL,
    place_label  text,
    created_at   timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX ON location_shares (user_id, created_at DESC, id DESC);
CREATE INDEX ON location_shares (requester_id) WHERE requester_id IS NOT NULL;

-- +goose Down
DROP TABLE location_shares, nudges, location_checks, check_ins, check_in_requests, memberships, groups;
