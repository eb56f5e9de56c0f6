//! What a device has received. Devices keep cursors across releases, so add only optional fields.
//!
//! A cursor is not signed: it selects among the rows that the user may read, and grants nothing.

use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use serde::{Deserialize, Serialize};
use serde_json::json;
use sha2::{Digest, Sha256};

use super::paging::RowKey;
use crate::error::{ApiError, ApiResult};
use crate::models::{ChecklistTemplate, ErrorCode, Permissions};

#[derive(Serialize, Deserialize)]
pub struct Cursor {
    /// The pull includes every row with a greater version.
    pub baseline_version: i64,
    /// Whether the pull also includes the older rows that a first pull brings.
    pub includes_initial_rows: bool,
    /// The last row sent; `None` between pulls.
    pub position: Option<RowKey>,
    permissions: Permissions,
    templates_digest: String,
}

impl Cursor {
    pub fn decode(encoded: &str) -> ApiResult<Self> {
        BASE64_URL_SAFE_NO_PAD
            .decode(encoded)
            .ok()
            .and_then(|json| serde_json::from_slice(&json).ok())
            .ok_or_else(|| {
                ApiError::new(
                    ErrorCode::InvalidRequest,
                    "cursor was not issued by this server",
                )
            })
    }

    pub fn encode(&self) -> String {
        BASE64_URL_SAFE_NO_PAD.encode(json!(self).to_string())
    }

    /// Continues from `previous`. Starts a first pull if there is none, or if it is ahead of the
    /// facility, as it is after the database was restored from a backup.
    pub fn resume(previous: Option<Self>, facility_version: i64, permissions: Permissions) -> Self {
        match previous {
            Some(cursor) if cursor.get_latest_version() <= facility_version => cursor,
            _ => Self {
                baseline_version: facility_version,
                includes_initial_rows: true,
                position: None,
                permissions: previous.map_or(permissions, |cursor| cursor.permissions),
                templates_digest: String::new(),
            },
        }
    }

    fn get_latest_version(&self) -> i64 {
        self.baseline_version
            .max(self.position.unwrap_or_default().version)
    }

    /// Returns whether the permissions changed. If so the pull restarts with the initial rows, and
    /// keeps its baseline so that no change is skipped.
    pub fn update_permissions(&mut self, permissions: Permissions) -> bool {
        if self.permissions == permissions {
            return false;
        }
        self.permissions = permissions;
        self.includes_initial_rows = true;
        self.position = None;
        true
    }

    /// Returns whether the templates changed. They are configuration, so they have no version.
    pub fn update_templates(&mut self, templates: &[ChecklistTemplate]) -> bool {
        let digest = BASE64_URL_SAFE_NO_PAD.encode(Sha256::digest(json!(templates).to_string()));
        let has_changed = self.templates_digest != digest;
        self.templates_digest = digest;
        has_changed
    }

    pub fn has_rows_until(&self, facility_version: i64) -> bool {
        self.includes_initial_rows
            || self.position.is_some()
            || self.baseline_version < facility_version
    }

    pub fn finish_pull(&mut self, facility_version: i64) {
        self.baseline_version = facility_version;
        self.includes_initial_rows = false;
    }
}
