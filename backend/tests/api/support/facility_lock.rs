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

    /// Divides the `lock_timeout` of every later write by 100, just before it requests the lock.
    /// A write that sets no timeout still has none.
    pub async fn shorten_lock_timeout(&self) {
        self.execute_sql(
            "CREATE FUNCTION shorten_lock_timeout() RETURNS trigger LANGUAGE plpgsql AS $$
             BEGIN
                 PERFORM set_config(name, (setting::int / 100)::text, true)
                 FROM pg_settings
                 WHERE name = 'lock_timeout';
                 RETURN NULL;
             END $$;
             CREATE TRIGGER shorten_lock_timeout BEFORE UPDATE ON facility_versions
             FOR EACH STATEMENT EXECUTE FUNCTION shorten_lock_timeout()",
        )
        .await;
    }
}
