CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id text NOT NULL,
    issuer text NOT NULL,
    subject text NOT NULL,
    email text,
    name text NOT NULL,
    is_active boolean NOT NULL,
    can_overlock boolean NOT NULL,
    can_delinquency boolean NOT NULL,
    can_tasks boolean NOT NULL,
    can_reports boolean NOT NULL,
    facility_codes text[] NOT NULL,
    UNIQUE (org_id, issuer, subject)
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    expires_at timestamptz NOT NULL
);
