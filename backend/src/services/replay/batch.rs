//! The transaction that the items of one request share.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;

use super::units::FacilityUnits;
use crate::error::ApiResult;
use crate::services::access::FacilityAccess;
use crate::services::audit::{self, NewAuditEvent};
use crate::services::facility_transaction::FacilityTransaction;
use crate::services::photos;
use crate::state::AppState;

pub struct Batch {
    pub transaction: FacilityTransaction,
    pub access: FacilityAccess,
    /// Empty until the caller sets it.
    pub facility_units: FacilityUnits,
    /// Server time, read under the facility lock.
    pub now: DateTime<Utc>,
    /// Written in one statement before the commit.
    pub audit_events: Vec<NewAuditEvent>,
    /// The files to remove after the commit.
    pub deleted_storage_paths: Vec<String>,
}

impl Batch {
    pub async fn begin(state: &AppState, access: FacilityAccess) -> ApiResult<Self> {
        let transaction = FacilityTransaction::begin(&state.pool, access.facility_id).await?;
        Ok(Self {
            transaction,
            access,
            facility_units: FacilityUnits::default(),
            now: state.clock.now(),
            audit_events: Vec::new(),
            deleted_storage_paths: Vec::new(),
        })
    }

    pub fn connection(&mut self) -> &mut PgConnection {
        self.transaction.connection()
    }

    /// Returns the committed facility version.
    pub async fn commit(mut self, state: &AppState) -> ApiResult<i64> {
        let version = self.transaction.version;
        audit::append_events(
            &mut self.transaction,
            self.access.user_id,
            self.now,
            &self.audit_events,
        )
        .await?;
        self.transaction.commit().await?;
        for storage_path in &self.deleted_storage_paths {
            photos::remove_files(&state.config.media_directory, storage_path).await;
        }
        Ok(version)
    }
}
