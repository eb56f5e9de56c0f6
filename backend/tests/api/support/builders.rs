use latchwalk_server::models::Permissions;
use latchwalk_server::services::auth::{sessions, tokens};
use sqlx::PgPool;
use uuid::Uuid;

use super::{ORG_ID, TestApp};

pub const ALL_PERMISSIONS: Permissions = Permissions {
    can_overlock: true,
    can_delinquency: true,
    can_tasks: true,
    can_reports: true,
};

pub struct TestUser {
    pub id: Uuid,
    pub token: String,
}

pub struct TestFacility {
    pub id: Uuid,
    pub code: String,
    pub group_id: Uuid,
    pub unit_ids: Vec<Uuid>,
}

/// Starts the application with one facility and a user who has every permission there.
pub async fn start_with_user(pool: PgPool, unit_count: i32) -> (TestApp, TestFacility, TestUser) {
    let app = TestApp::start(pool).await;
    let facility = app.create_facility(unit_count).await;
    let user = app.create_user(&facility, ALL_PERMISSIONS).await;
    (app, facility, user)
}

impl TestApp {
    /// Creates an fmsA facility in Chicago whose group "A" has occupied units numbered from 101.
    pub async fn create_facility(&self, unit_count: i32) -> TestFacility {
        let (id, group_id) = (Uuid::new_v4(), Uuid::new_v4());
        let code = id.simple().to_string();
        let unit_ids = sqlx::query_scalar(
            "WITH facility AS (
                 INSERT INTO facilities (id, org_id, code, fms_connection_id, fms_type, name,
                                         timezone, supports_overlock, supports_delinquency,
                                         fms_synced_at)
                 VALUES ($1, $2, $3, 'main', 'fmsA', 'Cedar Park', 'America/Chicago', true, true, $6)
             ), facility_version AS (
                 INSERT INTO facility_versions (facility_id, version)
                 VALUES ($1, 1)
             ), unit_group AS (
                 INSERT INTO unit_groups (id, facility_id, fms_id, name, sort_order, version)
                 VALUES ($4, $1, 'A', 'A', 1, 1)
             )
             INSERT INTO units (facility_id, group_id, fms_id, number, size, status, delinquent,
                                days_past_due, overlocked, walk_order, fms_updated_at)
             SELECT $1, $4, 100 + rank, 100 + rank, '10x10', 'occupied', false, 0, false, rank, $6
             FROM generate_series(1, $5) AS rank
             RETURNING id",
        )
        .bind(id).bind(ORG_ID).bind(&code).bind(group_id).bind(unit_count).bind(self.state.clock.now())
        .fetch_all(&self.state.pool).await.unwrap();
        TestFacility {
            id,
            code,
            group_id,
            unit_ids,
        }
    }

    /// Creates a signed-in user who is assigned to `facility`.
    pub async fn create_user(&self, facility: &TestFacility, profile: Permissions) -> TestUser {
        let id = sqlx::query_scalar(
            "INSERT INTO users (org_id, issuer, subject, email, name, is_active, can_overlock,
                                can_delinquency, can_tasks, can_reports, facility_codes)
             VALUES ($1, 'test', gen_random_uuid(), 'staff@example.com', 'Site Staff', true,
                     $2, $3, $4, $5, ARRAY[$6])
             RETURNING id",
        )
        .bind(ORG_ID)
        .bind(profile.can_overlock)
        .bind(profile.can_delinquency)
        .bind(profile.can_tasks)
        .bind(profile.can_reports)
        .bind(&facility.code)
        .fetch_one(&self.state.pool)
        .await
        .unwrap();
        self.create_session(id).await
    }

    pub async fn assign_facilities(&self, user: &TestUser, facilities: &[&TestFacility]) {
        sqlx::query("UPDATE users SET facility_codes = $2 WHERE id = $1")
            .bind(user.id)
            .bind(Vec::from_iter(
                facilities.iter().map(|facility| facility.code.as_str()),
            ))
            .execute(&self.state.pool)
            .await
            .unwrap();
    }

    /// Signs an existing user in on another device.
    pub async fn create_session(&self, user_id: Uuid) -> TestUser {
        let session_id = sessions::create_session(&self.state, user_id, None)
            .await
            .unwrap();
        let token = tokens::sign_token(&self.state.config.session_secret, session_id).unwrap();
        TestUser { id: user_id, token }
    }
}
