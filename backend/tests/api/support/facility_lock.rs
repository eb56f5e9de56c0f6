//! Contention for the lock that serializes a facility's writes.

use latchwalk_server::services::facility_transaction::FacilityTransaction;

use super::{TestApp, TestFacility};

impl TestApp {
    /// Takes the lock as a write on another instance would.
    pub async fn lock_facility(&self, facility: &TestFacility) -> FacilityTransaction {
        FacilityTransaction::begin(&self.state.pool, facility.id)
            .await
            .unwrap()
    }

    /// Limits the lock wait of every later write to a hundredth of its `statement_timeout`, which
    /// cannot itself change within a statement. A write that sets no timeout still has none.
    pub async fn shorten_lock_timeout(&self) {
        self.execute_sql(
            "CREATE FUNCTION shorten_lock_timeout() RETURNS trigger LANGUAGE plpgsql AS $$
             BEGIN
                 PERFORM set_config('lock_timeout', (setting::int / 100)::text, true)
                 FROM pg_settings
                 WHERE name = 'statement_timeout';
                 RETURN NULL;
             END $$;
             CREATE TRIGGER shorten_lock_timeout BEFORE UPDATE ON facility_versions
             FOR EACH STATEMENT EXECUTE FUNCTION shorten_lock_timeout()",
        )
        .await;
    }

    /// Fails the next request for a facility lock as a timeout would.
    pub async fn time_out_next_lock(&self) {
        self.execute_sql(
            "CREATE SEQUENCE lock_request_number;
             CREATE FUNCTION raise_timeout() RETURNS trigger LANGUAGE plpgsql AS $$
             BEGIN
                 RAISE query_canceled;
             END $$;
             CREATE TRIGGER raise_timeout BEFORE UPDATE ON facility_versions
             FOR EACH STATEMENT WHEN (nextval('lock_request_number') = 1)
             EXECUTE FUNCTION raise_timeout()",
        )
        .await;
    }
}
