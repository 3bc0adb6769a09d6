-- +goose Up
-- One row for each counted event, until it leaves its limit's window.
CREATE TABLE rate_limit_events (
    id         uuid PRIMARY KEY,
    key_digest bytea NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON rate_limit_events (key_digest, expires_at);

-- An address appears only as its keyed digest, since it may have no account.
CREATE TABLE email_codes (
    id            uuid PRIMARY KEY,
    email_digest  text NOT NULL,
    purpose       text NOT NULL,
    code_hash     text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL,
    UNIQUE (email_digest, purpose)
);

CREATE TABLE outbox_messages (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    channel         text NOT NULL CHECK (channel IN ('push', 'mail')),
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    content         jsonb NOT NULL,
    is_urgent       boolean NOT NULL,
    attempt_count   integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL,
    expires_at      timestamptz NOT NULL
);
CREATE INDEX ON outbox_messages (channel, is_urgent DESC, id);
CREATE INDEX ON outbox_messages (user_id);

-- +goose Down
DROP TABLE outbox_messages, email_codes, rate_limit_events;
