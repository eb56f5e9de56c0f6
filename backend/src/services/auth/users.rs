//! User rows, which mirror the identity provider's claims.

use anyhow::Context;
use sqlx::PgExecutor;
use uuid::Uuid;

use super::claims::Identity;
use crate::config::Organization;
use crate::error::ApiResult;
use crate::models::User;
use crate::services::access::CurrentUser;
use crate::services::facilities;
use crate::state::AppState;

/// Stores `identity` and returns its user id. An inactive user loses every session.
pub(super) async fn upsert_user(
    executor: impl PgExecutor<'_>,
    organization: &Organization,
    identity: &Identity,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "WITH stored_user AS (
             INSERT INTO users (org_id, issuer, subject, email, name, is_active, can_overlock,
                                can_delinquency, can_tasks, can_reports, facility_codes)
             VALUES ($1, $2, $3, $4, COALESCE($5::text, $4, $3), $6, $7, $8, $9, $10, $11)
             ON CONFLICT (org_id, issuer, subject) DO UPDATE
             SET email = $4, name = COALESCE($5, $4, users.name), is_active = $6,
                 can_overlock = $7, can_delinquency = $8, can_tasks = $9, can_reports = $10,
                 facility_codes = $11
             RETURNING id, is_active
         ), revoked_sessions AS (
             DELETE FROM sessions
             WHERE user_id IN (SELECT id FROM stored_user WHERE NOT is_active)
         )
         SELECT id FROM stored_user",
        organization.id,
        organization.oidc.issuer.as_str(),
        identity.subject,
        identity.email,
        identity.name,
        identity.is_active,
        identity.access_profile.can_overlock,
        identity.access_profile.can_delinquency,
        identity.access_profile.can_tasks,
        identity.access_profile.can_reports,
        &identity.facility_codes,
    )
    .fetch_one(executor)
    .await
}

pub async fn describe_user(state: &AppState, user: CurrentUser) -> ApiResult<User> {
    let organization = state
        .config
        .find_organization(&user.org_id)
        .with_context(|| format!("organization {:?} is not configured", user.org_id))?;
    let versions = facilities::list_versions(&state.pool, &user).await?;
    Ok(User {
        id: user.id,
        email: user.email,
        name: user.name,
        org_id: user.org_id,
        org_name: organization.name.clone(),
        access_profile: user.access_profile,
        facility_ids: versions.iter().map(|entry| entry.facility_id).collect(),
    })
}
