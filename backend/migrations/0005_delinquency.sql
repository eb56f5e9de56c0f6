CREATE TYPE delinquency_action_type AS ENUM ('call', 'letter', 'visit', 'overlock', 'removeOverlock');
CREATE TYPE fms_state AS ENUM ('pending', 'applied', 'rejected');

CREATE TABLE delinquency_actions (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL REFERENCES facilities,
    unit_id uuid NOT NULL REFERENCES units,
    walk_id uuid REFERENCES walks,
    author_id uuid NOT NULL REFERENCES users,
    action_type delinquency_action_type NOT NULL,
    outcome text NOT NULL DEFAULT '',
    fms_state fms_state NOT NULL DEFAULT 'pending',
    fms_message text,
    created_at timestamptz NOT NULL,
    -- Whether the request to the FMS is still running; a repeated API request waits for it.
    is_in_flight boolean NOT NULL DEFAULT false,
    -- When a job next asks the FMS about a pending action.
    next_lookup_at timestamptz,
    version bigint NOT NULL
);

CREATE INDEX delinquency_actions_by_version ON delinquency_actions (facility_id, version, id);
CREATE INDEX delinquency_actions_by_creation ON delinquency_actions (facility_id, created_at);
CREATE INDEX delinquency_actions_by_walk ON delinquency_actions (walk_id);
CREATE INDEX delinquency_actions_pending ON delinquency_actions (facility_id, next_lookup_at)
    WHERE fms_state = 'pending';
CREATE UNIQUE INDEX delinquency_actions_one_pending_overlock ON delinquency_actions (unit_id)
    WHERE fms_state = 'pending' AND action_type IN ('overlock', 'removeOverlock');

ALTER TABLE notes ADD FOREIGN KEY (delinquency_action_id) REFERENCES delinquency_actions;
CREATE INDEX notes_by_delinquency_action ON notes (delinquency_action_id)
    WHERE delinquency_action_id IS NOT NULL;

-- A task is pushed while `pushed_state`, the state that the FMS holds, differs from `state`.
ALTER TABLE tasks
    ADD COLUMN pushed_state task_state,
    ADD COLUMN next_push_at timestamptz NOT NULL DEFAULT 'epoch',
    ADD COLUMN failed_push_count integer NOT NULL DEFAULT 0;

CREATE INDEX tasks_to_push ON tasks (facility_id, next_push_at, version)
    WHERE pushed_state IS DISTINCT FROM state;
