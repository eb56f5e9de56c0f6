CREATE TYPE report_send_state AS ENUM ('queued', 'sent', 'failed');

CREATE TABLE report_settings (
    facility_id uuid PRIMARY KEY REFERENCES facilities,
    auto_email boolean NOT NULL,
    recipients text[] NOT NULL,
    -- Automatic mail is rendered with this user's permissions.
    updated_by uuid NOT NULL REFERENCES users,
    version bigint NOT NULL
);

CREATE TABLE report_sends (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL REFERENCES facilities,
    walk_id uuid NOT NULL REFERENCES walks,
    requested_by uuid NOT NULL REFERENCES users,
    recipients text[] NOT NULL,
    state report_send_state NOT NULL DEFAULT 'queued',
    attempts integer NOT NULL DEFAULT 0,
    failed_recipients text[] NOT NULL DEFAULT '{}',
    failure_reason text,
    created_at timestamptz NOT NULL,
    sent_at timestamptz,
    version bigint NOT NULL
);

CREATE INDEX report_sends_by_version ON report_sends (facility_id, version, id);
CREATE INDEX report_sends_by_walk ON report_sends (walk_id, created_at);
