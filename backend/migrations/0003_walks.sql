CREATE TYPE walk_type AS ENUM ('full', 'checklist');
CREATE TYPE walk_state AS ENUM ('inProgress', 'completed');
CREATE TYPE check_result AS ENUM ('unchecked', 'ok', 'issue');
CREATE TYPE issue_reason AS ENUM (
    'paidStillOverlocked', 'overlockMissing', 'unexpectedOverlock', 'noLock', 'unexpectedLock',
    'doorOrLatch', 'leak', 'pests', 'trash', 'other'
);
CREATE TYPE task_priority AS ENUM ('low', 'normal', 'high');
CREATE TYPE task_state AS ENUM ('open', 'complete');

CREATE TABLE walks (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL REFERENCES facilities,
    user_id uuid NOT NULL REFERENCES users,
    walk_type walk_type NOT NULL,
    template_id text,
    template_name text,
    checklist_items jsonb NOT NULL DEFAULT '[]',
    -- Empty means every group.
    group_ids uuid[] NOT NULL DEFAULT '{}',
    state walk_state NOT NULL DEFAULT 'inProgress',
    is_conflict_copy boolean NOT NULL DEFAULT false,
    started_at timestamptz NOT NULL,
    completed_at timestamptz,
    device_completed_at timestamptz,
    -- Set at completion, over the rows of walk_units.
    unit_count integer NOT NULL DEFAULT 0,
    checked_count integer NOT NULL DEFAULT 0,
    issue_count integer NOT NULL DEFAULT 0,
    version bigint NOT NULL
);

CREATE UNIQUE INDEX walks_one_in_progress ON walks (facility_id, user_id)
    WHERE state = 'inProgress' AND NOT is_conflict_copy;
CREATE INDEX walks_in_progress ON walks (facility_id) WHERE state = 'inProgress';
CREATE INDEX walks_by_completion ON walks (facility_id, completed_at DESC, id DESC)
    WHERE state = 'completed';
CREATE INDEX walks_by_version ON walks (facility_id, version, id);

-- The units in scope as they were at completion, so that a report never changes.
CREATE TABLE walk_units (
    walk_id uuid NOT NULL REFERENCES walks,
    unit_id uuid NOT NULL,
    sort_index integer NOT NULL,
    group_name text NOT NULL,
    number text NOT NULL,
    size text NOT NULL,
    status unit_status NOT NULL,
    delinquent boolean NOT NULL,
    days_past_due integer NOT NULL,
    overlocked boolean NOT NULL,
    PRIMARY KEY (walk_id, unit_id)
);

CREATE TABLE unit_checks (
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    walk_id uuid NOT NULL REFERENCES walks,
    unit_id uuid NOT NULL REFERENCES units,
    facility_id uuid NOT NULL,
    result check_result NOT NULL,
    issue_reasons issue_reason[] NOT NULL DEFAULT '{}',
    item_results jsonb NOT NULL DEFAULT '{}',
    checked_at timestamptz NOT NULL,
    version bigint NOT NULL,
    PRIMARY KEY (walk_id, unit_id)
);

CREATE INDEX unit_checks_by_version ON unit_checks (facility_id, version, id);

CREATE TABLE tasks (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL REFERENCES facilities,
    unit_id uuid REFERENCES units,
    walk_id uuid REFERENCES walks,
    title text NOT NULL,
    description text NOT NULL,
    priority task_priority NOT NULL,
    due_date date,
    state task_state NOT NULL DEFAULT 'open',
    -- NULL where the FMS created or completed the task.
    created_by uuid REFERENCES users,
    completed_by uuid REFERENCES users,
    created_at timestamptz NOT NULL,
    completed_at timestamptz,
    fms_task_id text,
    version bigint NOT NULL,
    UNIQUE (facility_id, fms_task_id)
);

CREATE INDEX tasks_by_version ON tasks (facility_id, version, id);
CREATE INDEX tasks_by_walk ON tasks (walk_id);
CREATE INDEX tasks_by_completion ON tasks (facility_id, completed_at);

-- The owner is a unit check (walk_id, unit_id), a task or a delinquency action.
CREATE TABLE notes (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL REFERENCES facilities,
    walk_id uuid REFERENCES walks,
    unit_id uuid REFERENCES units,
    task_id uuid REFERENCES tasks,
    delinquency_action_id uuid,
    author_id uuid NOT NULL REFERENCES users,
    text text NOT NULL,
    created_at timestamptz NOT NULL,
    version bigint NOT NULL,
    CHECK (num_nonnulls(walk_id, task_id, delinquency_action_id) = 1),
    CHECK ((walk_id IS NULL) = (unit_id IS NULL))
);

CREATE INDEX notes_by_version ON notes (facility_id, version, id);
CREATE INDEX notes_by_walk ON notes (walk_id, unit_id);
CREATE INDEX notes_by_task ON notes (task_id) WHERE task_id IS NOT NULL;

-- The owner is a unit check (walk_id, unit_id) or a task.
CREATE TABLE photos (
    id uuid PRIMARY KEY,
    facility_id uuid NOT NULL REFERENCES facilities,
    walk_id uuid REFERENCES walks,
    unit_id uuid REFERENCES units,
    task_id uuid REFERENCES tasks,
    author_id uuid NOT NULL REFERENCES users,
    width integer NOT NULL,
    height integer NOT NULL,
    taken_at timestamptz NOT NULL,
    -- Relative to the media directory; NULL until the bytes arrive.
    storage_path text,
    deleted_at timestamptz,
    version bigint NOT NULL,
    CHECK (num_nonnulls(walk_id, task_id) = 1),
    CHECK ((walk_id IS NULL) = (unit_id IS NULL))
);

CREATE INDEX photos_by_version ON photos (facility_id, version, id);
CREATE INDEX photos_by_walk ON photos (walk_id, unit_id);
CREATE INDEX photos_by_task ON photos (task_id) WHERE task_id IS NOT NULL;
