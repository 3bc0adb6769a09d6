-- +goose Up
CREATE TABLE sos_alerts (
    id               uuid PRIMARY KEY,
    user_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    group_ids        uuid[] NOT NULL,
    -- For each group that a resume added, the lowest sequence number that it may see.
    trail_starts     jsonb NOT NULL DEFAULT '{}',
    state            text NOT NULL CHECK (state IN ('active', 'cancelled')),
    started_at       timestamptz NOT NULL,
    -- When the server received the start or the latest resume.
    alerted_at       timestamptz NOT NULL,
    cancelled_at     timestamptz,
    cancel_reason    text,
    reminder_count   integer NOT NULL DEFAULT 0,
    next_reminder_at timestamptz
);
CREATE UNIQUE INDEX ON sos_alerts (user_id) WHERE state = 'active';
CREATE INDEX ON sos_alerts (user_id, started_at DESC);
CREATE INDEX ON sos_alerts USING gin (group_ids);
CREATE INDEX ON sos_alerts (next_reminder_at) WHERE next_reminder_at IS NOT NULL;

CREATE TABLE sos_points (
    sos_id          uuid NOT NULL REFERENCES sos_alerts ON DELETE CASCADE,
    sequence_number bigint NOT NULL,
    lat             double precision NOT NULL,
    lng             double precision NOT NULL,
    accuracy_m      double precision,
    battery_percent integer,
    at              timestamptz NOT NULL,
    PRIMARY KEY (sos_id, sequence_number)
);

CREATE TABLE sos_receipts (
    sos_id     uuid NOT NULL REFERENCES sos_alerts ON DELETE CASCADE,
    viewer_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    seen_at    timestamptz NOT NULL,
    reply_type text,
    PRIMARY KEY (sos_id, viewer_id)
);
CREATE INDEX ON sos_receipts (viewer_id);

CREATE TABLE sos_resumes (
    sos_id                uuid NOT NULL REFERENCES sos_alerts ON DELETE CASCADE,
    hold_id               uuid NOT NULL,
    first_sequence_number bigint NOT NULL,
    PRIMARY KEY (sos_id, hold_id)
);

-- The receivers who were emailed about an alert. They are emailed again when it ends.
CREATE TABLE sos_mail_recipients (
    sos_id  uuid NOT NULL REFERENCES sos_alerts ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (sos_id, user_id)
);
CREATE INDEX ON sos_mail_recipients (user_id);

-- +goose Down
DROP TABLE sos_mail_recipients, sos_resumes, sos_receipts, sos_points, sos_alerts;
