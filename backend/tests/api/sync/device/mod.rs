//! A signed-in user at one facility.

mod database;
mod records;
mod requests;

use std::rc::Rc;

use latchwalk_server::models::{ChecklistItem, ChecklistTemplate, Permissions};
use sqlx::PgPool;

use crate::support::{ALL_PERMISSIONS, TestApp, TestFacility, TestUser};

const DEFAULT_UNIT_COUNT: i32 = 3;

pub struct Device {
    pub app: Rc<TestApp>,
    pub facility: Rc<TestFacility>,
    pub user: TestUser,
}

impl Device {
    /// Starts an application with units 101 to 103 and a user who has every permission.
    pub async fn start(pool: PgPool) -> Self {
        Self::start_with_unit_count(pool, DEFAULT_UNIT_COUNT).await
    }

    pub async fn start_with_unit_count(pool: PgPool, unit_count: i32) -> Self {
        Self::create_at_new_facility(Rc::new(TestApp::start(pool).await), unit_count).await
    }

    async fn create_at_new_facility(app: Rc<TestApp>, unit_count: i32) -> Self {
        let facility = Rc::new(app.create_facility(unit_count).await);
        let user = app.create_user(&facility, ALL_PERMISSIONS).await;
        Self {
            app,
            facility,
            user,
        }
    }

    /// Restarts the application with the template "lock-check", whose only item has `label`.
    pub async fn restart_with_template(self, label: &str) -> Self {
        let template = ChecklistTemplate {
            id: "lock-check".into(),
            name: "Lock check".into(),
            items: vec![ChecklistItem {
                id: "lock".into(),
                label: label.into(),
                required: true,
            }],
        };
        let app = TestApp::start_with_config(self.app.state.pool.clone(), |config| {
            config.organizations[0].checklist_templates = vec![template];
        });
        Self {
            app: Rc::new(app.await),
            ..self
        }
    }

    pub async fn create_colleague(&self, profile: Permissions) -> Self {
        Self {
            app: self.app.clone(),
            facility: self.facility.clone(),
            user: self.app.create_user(&self.facility, profile).await,
        }
    }

    pub async fn create_user_at_other_facility(&self) -> Self {
        Self::create_at_new_facility(self.app.clone(), DEFAULT_UNIT_COUNT).await
    }
}
