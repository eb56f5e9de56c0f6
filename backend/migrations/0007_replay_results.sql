-- The first result of every outbox item, returned again when the item is repeated.
CREATE TABLE replay_results (
    item_id uuid NOT NULL,
    user_id uuid NOT NULL,
    -- For walk.start: the walk that was created or joined.
    walk_id uuid,
    -- `ErrorDetail`; NULL for an applied item.
    error jsonb,
    -- With user_id first, a generic plan for the duplicate lookup reads all of the user's rows.
    PRIMARY KEY (item_id, user_id)
);
