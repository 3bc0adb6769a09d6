-- +goose Up
CREATE TABLE users (
    id                   uuid PRIMARY KEY,
    email                text NOT NULL UNIQUE,
    display_name         text,
    photo_id             uuid,
    pin_hash             text,
    pin_salt             text,
    pin_attempt_count    integer NOT NULL DEFAULT 0,
    pin_locked_until     timestamptz,
    -- A check-in captured before this time stores no coordinates.
    locations_removed_at timestamptz,
    created_at           timestamptz NOT NULL
);
CREATE INDEX ON users (photo_id) WHERE photo_id IS NOT NULL;

CREATE TABLE photos (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    jpeg    bytea NOT NULL
);

CREATE TABLE sessions (
    id                       uuid PRIMARY KEY,
    user_id                  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    device_name              text NOT NULL,
    is_main_phone            boolean NOT NULL,
    push_platform            text,
    push_token               text UNIQUE,
    timeout_share_capability text NOT NULL DEFAULT 'none',
    created_at               timestamptz NOT NULL,
    last_used_at             timestamptz NOT NULL,
    expires_at               timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE UNIQUE INDEX ON sessions (user_id) WHERE is_main_phone;

-- A sign-in to an existing account, which Activity shows. It outlives the session.
CREATE TABLE sign_ins (
    id          uuid PRIMARY KEY,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    device_name text NOT NULL,
    created_at  timestamptz NOT NULL
);
CREATE INDEX ON sign_ins (user_id, created_at DESC);

-- +goose Down
DROP TABLE sign_ins, sessions, photos, users;
