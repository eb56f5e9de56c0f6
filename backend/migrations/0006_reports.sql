CREATE TYPE report_send_state AS ENUM ('queued', 'sent', 'failed');

CREATE TABLE report_settings (
    facility_id uuid PRIMARY KEY REFERENCES facilities,
    auto_email boolean NOT NULL,
    recipients text[] NOT NULL,
    -- Automatic mail is rendered with this user's permissions.
    updated_by uuid NOT NULL REFERENCES users,
    version bigint NOT NULL
);

-- The state, attempts and failure columns summarize the send's report_deliveries.
CREATE TABLE report_sends (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL REFERENCES facilities,
    walk_id uuid NOT NULL REFERENCES walks,
    -- The mail is rendered with this user's permissions.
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

-- The mail queue: one row per recipient, so that one refusal affects no other recipient.
CREATE TABLE report_deliveries (
    send_id uuid NOT NULL REFERENCES report_sends,
    recipient text NOT NULL,
    state report_send_state NOT NULL DEFAULT 'queued',
    attempts integer NOT NULL DEFAULT 0,
    -- While an attempt runs, the end of its lease.
    next_attempt_at timestamptz NOT NULL,
    -- Until then the delivery is skipped while a photo of the walk lacks its bytes.
    upload_deadline timestamptz NOT NULL,
    failure_reason text,
    PRIMARY KEY (send_id, recipient)
);

CREATE INDEX report_deliveries_due ON report_deliveries (next_attempt_at) WHERE state = 'queued';

-- A walk's tasks as they were at completion; the FMS may edit a task or rename its unit later.
CREATE TABLE walk_tasks (
    walk_id uuid NOT NULL REFERENCES walks,
    task_id uuid NOT NULL,
    unit_number text,
    title text NOT NULL,
    description text NOT NULL,
    priority task_priority NOT NULL,
    due_date date,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (walk_id, task_id)
);

-- The unit number of each action at completion; the unit may lie outside the walk's scope.
CREATE TABLE walk_actions (
    walk_id uuid NOT NULL REFERENCES walks,
    action_id uuid NOT NULL REFERENCES delinquency_actions,
    unit_number text NOT NULL,
    PRIMARY KEY (walk_id, action_id)
);

-- One index per history filter, so that a rare match does not read every walk.
CREATE INDEX walks_by_user ON walks (facility_id, user_id, completed_at DESC, id DESC)
    WHERE state = 'completed';
CREATE INDEX walks_by_type ON walks (facility_id, walk_type, completed_at DESC, id DESC)
    WHERE state = 'completed';
CREATE INDEX walks_with_issues ON walks (facility_id, completed_at DESC, id DESC)
    WHERE state = 'completed' AND issue_count > 0;
