//! Builders of outbox items, as the JSON that a device sends.

use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::merge_fields;

/// One hour before the start time of `FakeClock`; 7 AM in Chicago.
pub const DEVICE_AT: &str = "2027-01-08T13:00:00Z";

pub fn build_item(kind: &str, payload: Value) -> Value {
    json!({ "id": Uuid::new_v4(), "kind": kind, "deviceAt": DEVICE_AT, "payload": payload })
}

/// Overwrites the payload fields that `fields` names.
pub fn merge_payload(mut item: Value, fields: Value) -> Value {
    item["payload"] = merge_fields(item["payload"].take(), fields);
    item
}

pub fn set_device_time(mut item: Value, device_at: &str) -> Value {
    item["deviceAt"] = json!(device_at);
    item
}

/// Copies `item` under a new item id, as "Try again" does.
pub fn copy_with_new_id(item: &Value) -> Value {
    let mut copy = item.clone();
    copy["id"] = json!(Uuid::new_v4());
    copy
}

pub fn build_unit_owner(walk_id: Uuid, unit_id: Uuid) -> Value {
    json!({ "type": "unitCheck", "walkId": walk_id, "unitId": unit_id })
}

pub fn build_task_owner(task_id: Uuid) -> Value {
    json!({ "type": "task", "taskId": task_id })
}

pub fn build_walk_start(walk_id: Uuid) -> Value {
    let payload =
        json!({ "walkId": walk_id, "type": "full", "checklistItems": [], "groupIds": [] });
    build_item("walk.start", payload)
}

/// The checklist has the required item "lock" and the optional item "light".
pub fn build_checklist_walk_start(walk_id: Uuid) -> Value {
    let fields = json!({
        "type": "checklist",
        "templateId": "lock-check",
        "templateName": "Lock check",
        "checklistItems": [
            { "id": "lock", "label": "Correct lock", "required": true },
            { "id": "light", "label": "Light works", "required": false },
        ],
    });
    merge_payload(build_walk_start(walk_id), fields)
}

pub fn build_walk_complete(walk_id: Uuid) -> Value {
    build_item("walk.complete", json!({ "walkId": walk_id }))
}

pub fn build_unit_check(walk_id: Uuid, unit_id: Uuid, result: &str) -> Value {
    let payload = json!({
        "walkId": walk_id,
        "unitId": unit_id,
        "result": result,
        "issueReasons": [],
        "itemResults": {},
    });
    build_item("unit.check", payload)
}

pub fn build_note_add(owner: &Value, text: &str) -> Value {
    let payload = json!({ "noteId": Uuid::new_v4(), "owner": owner, "text": text });
    build_item("note.add", payload)
}

pub fn build_photo_add(photo_id: Uuid, owner: &Value) -> Value {
    let payload = json!({ "photoId": photo_id, "owner": owner, "width": 2048, "height": 1536 });
    build_item("photo.add", payload)
}

pub fn build_photo_delete(photo_id: Uuid, owner: &Value) -> Value {
    build_item(
        "photo.delete",
        json!({ "photoId": photo_id, "owner": owner }),
    )
}

pub fn build_task_create(task_id: Uuid) -> Value {
    let payload = json!({
        "taskId": task_id,
        "title": "Replace the latch",
        "description": "",
        "priority": "normal",
    });
    build_item("task.create", payload)
}

pub fn build_task_complete(task_id: Uuid) -> Value {
    build_item("task.complete", json!({ "taskId": task_id }))
}

pub fn build_report_setting_update(recipients: &[&str]) -> Value {
    let payload = json!({ "autoEmail": true, "recipients": recipients });
    build_item("reportSetting.update", payload)
}

/// Builds a check, a note and a photo for one unit.
pub fn build_unit_items(walk_id: Uuid, unit_id: Uuid) -> [Value; 3] {
    let owner = build_unit_owner(walk_id, unit_id);
    [
        build_unit_check(walk_id, unit_id, "issue"),
        build_note_add(&owner, "Door bent"),
        build_photo_add(Uuid::new_v4(), &owner),
    ]
}
