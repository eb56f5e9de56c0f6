//! Makes the changes that the identity provider or the FMS would, and inspects stored files.

use latchwalk_server::models::Permissions;
use latchwalk_server::services::photos::{get_image_path, get_thumbnail_path};
use uuid::Uuid;

use super::Device;

impl Device {
    pub async fn set_profile(&self, profile: Permissions) {
        sqlx::query(
            "UPDATE users
             SET can_overlock = $2, can_delinquency = $3, can_tasks = $4, can_reports = $5
             WHERE id = $1",
        )
        .bind(self.user.id)
        .bind(profile.can_overlock)
        .bind(profile.can_delinquency)
        .bind(profile.can_tasks)
        .bind(profile.can_reports)
        .execute(&self.app.state.pool)
        .await
        .unwrap();
    }

    pub async fn set_assigned(&self, is_assigned: bool) {
        let facility = is_assigned.then_some(&*self.facility);
        self.app
            .assign_facilities(&self.user, facility.as_slice())
            .await;
    }

    /// Moves the unit with `unit_number` to a new group "B", and returns the group's id.
    pub async fn move_unit_to_new_group(&self, unit_number: &str) -> Uuid {
        sqlx::query_scalar(
            "WITH new_group AS (
                 INSERT INTO unit_groups (facility_id, fms_id, name, sort_order, version)
                 VALUES ($1, 'B', 'B', 2, 1)
                 RETURNING id
             )
             UPDATE units
             SET group_id = (SELECT id FROM new_group)
             WHERE facility_id = $1 AND number = $2
             RETURNING group_id",
        )
        .bind(self.facility.id)
        .bind(unit_number)
        .fetch_one(&self.app.state.pool)
        .await
        .unwrap()
    }

    /// Inserts a delinquency action with an FMS message and a note.
    pub async fn insert_action(&self, action_type: &str) {
        sqlx::query(
            "WITH action AS (
                 INSERT INTO delinquency_actions (id, facility_id, unit_id, author_id, action_type,
                                                  fms_state, fms_message, created_at, version)
                 VALUES (gen_random_uuid(), $1, $2, $3, $4::delinquency_action_type,
                         'rejected', 'Unit is paid', $5, 1)
                 RETURNING id
             )
             INSERT INTO notes (id, facility_id, delinquency_action_id, author_id, text,
                                created_at, version)
             SELECT gen_random_uuid(), $1, id, $3, 'Will pay on Friday', $5, 1
             FROM action",
        )
        .bind(self.facility.id)
        .bind(self.facility.unit_ids[0])
        .bind(self.user.id)
        .bind(action_type)
        .bind(self.app.state.clock.now())
        .execute(&self.app.state.pool)
        .await
        .unwrap();
    }

    /// Counts the image and the thumbnail.
    pub fn count_photo_files(&self, photo_id: Uuid) -> usize {
        let media_directory = &self.app.state.config.media_directory;
        [get_image_path, get_thumbnail_path]
            .iter()
            .filter(|get_path| get_path(media_directory, &format!("{photo_id}.jpg")).exists())
            .count()
    }
}
