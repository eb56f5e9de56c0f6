//! Creates records through the API.

use reqwest::StatusCode;
use serde_json::Value;
use uuid::Uuid;

use super::Device;
use crate::sync::images::build_jpeg;
use crate::sync::items::*;

/// An open walk or task.
pub struct OpenRecord {
    pub id: Uuid,
    /// For a walk, the check of the facility's first unit.
    pub owner: Value,
    /// The item that completes the record.
    pub completion: Value,
}

impl Device {
    pub async fn start_walk(&self) -> OpenRecord {
        let id = Uuid::new_v4();
        self.apply_items([build_walk_start(id)]).await;
        OpenRecord {
            id,
            owner: build_unit_owner(id, self.facility.unit_ids[0]),
            completion: build_walk_complete(id),
        }
    }

    pub async fn create_task(&self) -> OpenRecord {
        let id = Uuid::new_v4();
        self.apply_items([build_task_create(id)]).await;
        OpenRecord {
            id,
            owner: build_task_owner(id),
            completion: build_task_complete(id),
        }
    }

    pub async fn create_owner(&self, owner_type: &str) -> OpenRecord {
        match owner_type {
            "unitCheck" => self.start_walk().await,
            "task" => self.create_task().await,
            _ => panic!("unknown owner_type {owner_type:?}"),
        }
    }

    /// Builds one check per result, for the facility's units in order.
    pub fn build_checks(&self, walk_id: Uuid, results: &[&str]) -> Vec<Value> {
        std::iter::zip(&self.facility.unit_ids, results)
            .map(|(&unit_id, result)| build_unit_check(walk_id, unit_id, result))
            .collect()
    }

    /// Builds a check of the facility's first unit.
    pub fn build_check(&self, walk_id: Uuid, result: &str) -> Value {
        build_unit_check(walk_id, self.facility.unit_ids[0], result)
    }

    pub async fn create_completed_walk(&self, results: &[&str]) -> Uuid {
        let walk = self.start_walk().await;
        self.apply_items(self.build_checks(walk.id, results)).await;
        self.apply_items([walk.completion]).await;
        walk.id
    }

    pub async fn add_photo(&self, owner: &Value) -> Uuid {
        let photo_id = Uuid::new_v4();
        self.apply_items([build_photo_add(photo_id, owner)]).await;
        photo_id
    }

    pub async fn add_photos(&self, owner: &Value, photo_count: usize) {
        let items = (0..photo_count).map(|_| build_photo_add(Uuid::new_v4(), owner));
        self.apply_items(Vec::from_iter(items)).await;
    }

    pub async fn add_uploaded_photo(&self, owner: &Value) -> Uuid {
        let photo_id = self.add_photo(owner).await;
        let response = self.upload_photo(photo_id, build_jpeg(64, 48)).await;
        assert_eq!(response.status, StatusCode::OK, "{}", response.body);
        photo_id
    }

    /// Creates a completed walk and a task, each with a note and a photo, a report setting with its
    /// automatic send, and a follow-up with a note.
    pub async fn create_every_record_type(&self) {
        let (walk, task) = (self.start_walk().await, self.create_task().await);
        let mut items = build_unit_items(walk.id, self.facility.unit_ids[0]).to_vec();
        items.extend([
            build_note_add(&task.owner, "Part ordered"),
            build_photo_add(Uuid::new_v4(), &task.owner),
            build_report_setting_update(&["manager@example.com"]),
            walk.completion,
        ]);
        self.apply_items(items).await;
        self.insert_action("call").await;
    }

    /// Starts a walk and adds a photo that has no bytes yet.
    pub async fn create_pending_photo(&self) -> Uuid {
        self.add_photo(&self.start_walk().await.owner).await
    }
}
