/**
 * Copies of what the server sent; `data` is the record's JSON. There are no foreign keys, because
 * a page can deliver a child before its parent.
 */
export const CREATE_CACHE_TABLES = `
CREATE TABLE facilities (
  id TEXT PRIMARY KEY,
  data TEXT NOT NULL
);

CREATE TABLE pull_states (
  facility_id TEXT PRIMARY KEY,
  cursor TEXT NOT NULL,
  -- The facility version of the latest last page.
  version INTEGER,
  -- The facility version at which every group was current.
  units_version INTEGER,
  -- NULL until the whole facility has been downloaded once.
  pulled_at TEXT
);

CREATE TABLE unit_groups (
  id TEXT PRIMARY KEY,
  facility_id TEXT NOT NULL,
  data TEXT NOT NULL,
  -- The group version of the cached units.
  loaded_version INTEGER,
  sort_order INTEGER AS (data ->> '$.sortOrder') STORED
);
CREATE INDEX unit_groups_by_facility ON unit_groups (facility_id, sort_order, id);

CREATE TABLE units (
  id TEXT PRIMARY KEY,
  facility_id TEXT NOT NULL,
  data TEXT NOT NULL,
  group_id TEXT AS (data ->> '$.groupId') STORED,
  walk_order INTEGER AS (data ->> '$.walkOrder') STORED
);
CREATE INDEX units_by_group ON units (facility_id, group_id, walk_order, id);

CREATE TABLE checklist_templates (
  facility_id TEXT PRIMARY KEY,
  data TEXT NOT NULL
);

CREATE TABLE report_settings (
  facility_id TEXT PRIMARY KEY,
  data TEXT NOT NULL
);

CREATE TABLE walks (
  id TEXT PRIMARY KEY,
  facility_id TEXT NOT NULL,
  data TEXT NOT NULL
);

CREATE TABLE unit_checks (
  id TEXT PRIMARY KEY,
  facility_id TEXT NOT NULL,
  data TEXT NOT NULL,
  walk_id TEXT AS (data ->> '$.walkId') STORED,
  unit_id TEXT AS (data ->> '$.unitId') STORED
);
CREATE UNIQUE INDEX unit_checks_by_unit ON unit_checks (walk_id, unit_id);

CREATE TABLE notes (
  id TEXT PRIMARY KEY,
  facility_id TEXT NOT NULL,
  data TEXT NOT NULL,
  walk_id TEXT AS (data ->> '$.owner.walkId') STORED,
  unit_id TEXT AS (data ->> '$.owner.unitId') STORED,
  task_id TEXT AS (data ->> '$.owner.taskId') STORED,
  action_id TEXT AS (data ->> '$.owner.actionId') STORED
);
CREATE INDEX notes_by_unit ON notes (walk_id, unit_id);
CREATE INDEX notes_by_task ON notes (task_id);
CREATE INDEX notes_by_action ON notes (action_id);

CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  facility_id TEXT NOT NULL,
  data TEXT NOT NULL,
  walk_id TEXT AS (data ->> '$.owner.walkId') STORED,
  unit_id TEXT AS (data ->> '$.owner.unitId') STORED,
  task_id TEXT AS (data ->> '$.owner.taskId') STORED
);
CREATE INDEX photos_by_unit ON photos (walk_id, unit_id);
CREATE INDEX photos_by_task ON photos (task_id);

CREATE TABLE tasks (
  id TEXT PRIMARY KEY,
  facility_id TEXT NOT NULL,
  data TEXT NOT NULL
);
CREATE INDEX tasks_by_facility ON tasks (facility_id);

CREATE TABLE delinquency_actions (
  id TEXT PRIMARY KEY,
  facility_id TEXT NOT NULL,
  data TEXT NOT NULL
);
CREATE INDEX delinquency_actions_by_facility ON delinquency_actions (facility_id);

CREATE TABLE cached_responses (
  facility_id TEXT NOT NULL,
  key TEXT NOT NULL,
  data TEXT NOT NULL,
  PRIMARY KEY (facility_id, key)
);
`;
