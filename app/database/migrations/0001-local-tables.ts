/** The user's own work, which the server cannot send again. */
export const CREATE_LOCAL_TABLES = `
CREATE TABLE outbox (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  facility_id TEXT NOT NULL,
  kind TEXT NOT NULL,
  payload TEXT NOT NULL,
  device_at TEXT NOT NULL,
  state TEXT NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'failed', 'acknowledged')),
  attempts INTEGER NOT NULL DEFAULT 0,
  error_code TEXT,
  last_error TEXT,
  acknowledged_version INTEGER,
  walk_id TEXT AS (coalesce(payload ->> '$.walkId', payload ->> '$.owner.walkId')) STORED,
  unit_id TEXT AS (coalesce(payload ->> '$.unitId', payload ->> '$.owner.unitId')) STORED,
  task_id TEXT AS (coalesce(payload ->> '$.taskId', payload ->> '$.owner.taskId')) STORED,
  photo_id TEXT AS (payload ->> '$.photoId') STORED
);
CREATE INDEX outbox_by_state ON outbox (state);
CREATE INDEX outbox_by_kind ON outbox (kind);
CREATE INDEX outbox_by_unit ON outbox (walk_id, unit_id);
CREATE INDEX outbox_by_task ON outbox (task_id) WHERE task_id IS NOT NULL;
CREATE INDEX outbox_by_photo ON outbox (photo_id) WHERE photo_id IS NOT NULL;

-- The counts are read after every write, and count(*) takes time linear in the queue's length.
CREATE TABLE outbox_counts (
  kind TEXT NOT NULL,
  state TEXT NOT NULL,
  item_count INTEGER NOT NULL,
  PRIMARY KEY (kind, state)
) WITHOUT ROWID;
CREATE TRIGGER outbox_count_insert AFTER INSERT ON outbox BEGIN
  INSERT INTO outbox_counts VALUES (new.kind, new.state, 1)
  ON CONFLICT DO UPDATE SET item_count = item_count + 1;
END;
CREATE TRIGGER outbox_count_update AFTER UPDATE OF state ON outbox BEGIN
  UPDATE outbox_counts SET item_count = item_count - 1 WHERE kind = old.kind AND state = old.state;
  INSERT INTO outbox_counts VALUES (new.kind, new.state, 1)
  ON CONFLICT DO UPDATE SET item_count = item_count + 1;
END;
CREATE TRIGGER outbox_count_delete AFTER DELETE ON outbox BEGIN
  UPDATE outbox_counts SET item_count = item_count - 1 WHERE kind = old.kind AND state = old.state;
END;

-- The walks started on this device. walk_id differs from local_id once the server has joined the
-- walk to one that was already open.
CREATE TABLE started_walks (
  local_id TEXT PRIMARY KEY,
  walk_id TEXT NOT NULL,
  start_payload TEXT NOT NULL
);
CREATE INDEX started_walks_by_walk ON started_walks (walk_id);

CREATE TABLE drafts (
  key TEXT PRIMARY KEY,
  data TEXT NOT NULL
);
`;
