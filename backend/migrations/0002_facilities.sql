CREATE TYPE fms_type AS ENUM ('fmsA', 'fmsB');
CREATE TYPE unit_status AS ENUM ('vacant', 'occupied', 'reserved', 'unrentable');

CREATE TABLE facilities (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id text NOT NULL,
    -- The FMS's identifier, which the identity provider's facility claim also uses.
    code text NOT NULL,
    fms_connection_id text NOT NULL,
    fms_type fms_type NOT NULL,
    name text NOT NULL,
    timezone text NOT NULL,
    supports_overlock boolean NOT NULL,
    supports_delinquency boolean NOT NULL,
    -- When the last successful poll began; NULL until there is one.
    fms_synced_at timestamptz,
    UNIQUE (org_id, code)
);

-- Every write locks its facility's row first, so versions are in commit order.
CREATE TABLE facility_versions (
    facility_id uuid PRIMARY KEY REFERENCES facilities,
    version bigint NOT NULL DEFAULT 0
);

CREATE TABLE unit_groups (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    facility_id uuid NOT NULL REFERENCES facilities,
    fms_id text NOT NULL,
    name text NOT NULL,
    sort_order integer NOT NULL,
    deleted boolean NOT NULL DEFAULT false,
    -- The facility version at which this group or one of its units last changed.
    version bigint NOT NULL,
    UNIQUE (facility_id, fms_id)
);

CREATE TABLE units (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    facility_id uuid NOT NULL REFERENCES facilities,
    group_id uuid NOT NULL REFERENCES unit_groups,
    fms_id text NOT NULL,
    number text NOT NULL,
    size text NOT NULL,
    status unit_status NOT NULL,
    delinquent boolean NOT NULL,
    days_past_due integer NOT NULL,
    overlocked boolean NOT NULL,
    deleted boolean NOT NULL DEFAULT false,
    fms_walk_order integer,
    -- Rank within the group: by `fms_walk_order`, else by the natural order of `number`.
    walk_order integer NOT NULL,
    -- From the FMS's clock. A record with an earlier time never overwrites the row.
    fms_updated_at timestamptz NOT NULL,
    UNIQUE (facility_id, fms_id)
);

CREATE INDEX units_by_walk_order ON units (group_id, walk_order, id) WHERE NOT deleted;

CREATE TABLE fms_polls (
    facility_id uuid PRIMARY KEY REFERENCES facilities,
    -- While a poll runs, the end of its lease.
    next_poll_at timestamptz NOT NULL,
    -- The `updated_since` of the next requests; NULL requests every record.
    units_cursor timestamptz,
    tasks_cursor timestamptz
);
