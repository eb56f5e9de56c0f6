CREATE TYPE audit_action AS ENUM (
    'walk.started', 'walk.completed', 'unit.checked', 'note.added', 'photo.added', 'photo.deleted',
    'task.created', 'task.completed', 'overlock.applied', 'overlock.removed', 'overlock.rejected',
    'followUp.logged', 'followUp.rejected', 'report.requested', 'reportSetting.updated'
);
CREATE TYPE permission AS ENUM ('overlock', 'delinquency', 'tasks', 'reports');

CREATE TABLE audit_events (
    sequence_number bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    facility_id uuid NOT NULL,
    walk_id uuid,
    user_id uuid NOT NULL,
    action audit_action NOT NULL,
    -- The changed record; for unit.checked, the unit.
    target_id uuid NOT NULL,
    unit_id uuid,
    -- Values at the time of the event: `AuditDetails`.
    details jsonb NOT NULL DEFAULT '{}',
    -- A reader without this permission does not receive the event.
    required_permission permission,
    at timestamptz NOT NULL,
    device_at timestamptz NOT NULL
);

CREATE INDEX audit_events_by_walk ON audit_events (walk_id, sequence_number);

CREATE FUNCTION reject_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'audit_events is append-only: % is not allowed', TG_OP;
END;
$$;

CREATE TRIGGER audit_events_append_only
    BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
    FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_change();
