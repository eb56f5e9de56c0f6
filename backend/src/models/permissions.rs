//! What a user may do at one facility.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "permission", rename_all = "camelCase")]
pub enum Permission {
    Overlock,
    Delinquency,
    Tasks,
    Reports,
}

/// A user's access profile or, on a facility, the part of it that the facility's FMS supports.
#[derive(Clone, Debug, PartialEq, Copy, Default, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Permissions {
    pub can_overlock: bool,
    pub can_delinquency: bool,
    pub can_tasks: bool,
    pub can_reports: bool,
}

impl Permissions {
    /// Combines an access profile with a facility's support flags.
    pub fn restrict_to_facility(self, supports_overlock: bool, supports_delinquency: bool) -> Self {
        Self {
            can_overlock: self.can_overlock && supports_overlock,
            can_delinquency: self.can_delinquency && supports_delinquency,
            ..self
        }
    }

    pub fn contains(self, permission: Permission) -> bool {
        match permission {
            Permission::Overlock => self.can_overlock,
            Permission::Delinquency => self.can_delinquency,
            Permission::Tasks => self.can_tasks,
            Permission::Reports => self.can_reports,
        }
    }
}
