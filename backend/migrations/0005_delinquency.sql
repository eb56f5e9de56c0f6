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
    version bigint NOT NULL
);

CREATE INDEX delinquency_actions_by_version ON delinquency_actions (facility_id, version, id);
CREATE INDEX delinquency_actions_by_creation ON delinquency_actions (facility_id, created_at);
CREATE INDEX delinquency_actions_by_walk ON delinquency_actions (walk_id);

ALTER TABLE notes ADD FOREIGN KEY (delinquency_action_id) REFERENCES delinquency_actions;
CREATE INDEX notes_by_delinquency_action ON notes (delinquency_action_id)
    WHERE delinquency_action_id IS NOT NULL;
