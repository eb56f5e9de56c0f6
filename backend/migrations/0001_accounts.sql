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
    expires_at timestamptz NOT NULL,
    -- Both are NULL where the identity provider granted no refresh token.
    encrypted_refresh_token bytea,
    claims_due_at timestamptz,
    CHECK ((encrypted_refresh_token IS NULL) = (claims_due_at IS NULL))
);

CREATE INDEX sessions_by_user ON sessions (user_id);
CREATE INDEX sessions_by_expiry ON sessions (expires_at);
CREATE INDEX sessions_by_claims_due_at ON sessions (claims_due_at);

CREATE TYPE sign_in_failure AS ENUM ('accountInactive', 'providerRefused', 'providerUnavailable');

CREATE TABLE sign_in_attempts (
    -- Also the OAuth `state` parameter.
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    app_redirect_url text NOT NULL,
    app_code_challenge text NOT NULL,
    expires_at timestamptz NOT NULL,
    -- Set when the browser is sent to the identity provider.
    org_id text,
    nonce text,
    pkce_verifier text,
    is_callback_received boolean NOT NULL DEFAULT false,
    -- Set when the browser is sent back to the app, with either a session or a failure.
    app_code_hash text UNIQUE,
    session_id uuid UNIQUE REFERENCES sessions ON DELETE CASCADE,
    failure sign_in_failure
);

CREATE INDEX sign_in_attempts_by_expiry ON sign_in_attempts (expires_at);

CREATE TABLE rate_limit_windows (
    limit_name text NOT NULL,
    subject text NOT NULL,
    request_count bigint NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (limit_name, subject)
);

CREATE INDEX rate_limit_windows_by_expiry ON rate_limit_windows (expires_at);
