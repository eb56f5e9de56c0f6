//! Decides which facility versions one WebSocket client still has to hear about.

use std::collections::HashMap;

use tokio::sync::broadcast;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::models::FacilityVersionEvent;
use crate::services::auth::sessions;
use crate::services::facilities;
use crate::state::AppState;

pub struct Subscription {
    state: AppState,
    session_id: Uuid,
    notifications: broadcast::Receiver<FacilityVersionEvent>,
    reported_versions: HashMap<Uuid, i64>,
}

impl Subscription {
    pub fn new(state: AppState, session_id: Uuid) -> Self {
        Self {
            notifications: state.version_events.subscribe(),
            state,
            session_id,
            reported_versions: HashMap::new(),
        }
    }

    /// Returns once a reported facility has a newer version, or notifications were dropped.
    pub async fn wait_for_change(&mut self) {
        while let Ok(event) = self.notifications.recv().await {
            let reported_version = self.reported_versions.get(&event.facility_id);
            if reported_version.is_some_and(|version| event.version > *version) {
                return;
            }
        }
    }

    /// Returns the versions that changed since the last call. It reads the session and the
    /// user's facilities again, so a revocation takes effect before the next event.
    pub async fn take_events(&mut self) -> ApiResult<Vec<FacilityVersionEvent>> {
        let session = sessions::load_session(&self.state, self.session_id).await?;
        let mut events = facilities::list_versions(&self.state.pool, &session.user).await?;
        let current_versions = events
            .iter()
            .map(|event| (event.facility_id, event.version))
            .collect();
        events
            .retain(|event| self.reported_versions.get(&event.facility_id) != Some(&event.version));
        self.reported_versions = current_versions;
        Ok(events)
    }
}
