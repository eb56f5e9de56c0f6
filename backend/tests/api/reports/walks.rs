//! Creates the completed walks on which the tests report.

use super::prelude::*;

impl Device {
    /// Completes a walk with automatic email on.
    pub async fn queue_report(&self, recipients: &[&str]) -> Uuid {
        self.apply_items([build_report_setting_update(recipients)])
            .await;
        self.create_completed_walk(&["ok"]).await
    }

    /// Completes a walk in which unit 101 is an issue with `note`.
    pub async fn create_walk_with_note(&self, note: &str) -> Uuid {
        let walk = self.start_walk().await;
        let issue = self.build_check(walk.id, "issue");
        self.apply_items([issue, build_note_add(&walk.owner, note), walk.completion])
            .await;
        walk.id
    }

    /// Completes a checklist walk. Unit 101 is an issue with a note, a photo, a task, a rejected
    /// overlock and a rejected call; 102 is OK and 34 days late; 103 is unchecked.
    pub async fn create_detailed_walk(&self) -> Uuid {
        let (walk_id, unit_ids) = (Uuid::new_v4(), &self.facility.unit_ids);
        let owner = build_unit_owner(walk_id, unit_ids[0]);
        let findings = json!({
            "issueReasons": ["paidStillOverlocked", "leak"],
            "itemResults": { "lock": "fail", "light": "na" },
        });
        self.apply_items([
            build_checklist_walk_start(walk_id),
            merge_payload(build_unit_check(walk_id, unit_ids[0], "issue"), findings),
            merge_payload(
                build_unit_check(walk_id, unit_ids[1], "ok"),
                json!({ "itemResults": { "lock": "pass" } }),
            ),
            build_note_add(&owner, "Water under the door"),
            merge_payload(
                build_task_create(Uuid::new_v4()),
                json!({ "walkId": walk_id, "unitId": unit_ids[0] }),
            ),
        ])
        .await;
        self.add_uploaded_photo(&owner).await;
        self.insert_action("overlock").await;
        self.insert_action("call").await;
        self.app
            .execute_sql("UPDATE delinquency_actions SET walk_id = (SELECT id FROM walks)")
            .await;
        self.app
            .execute_sql(
                "UPDATE units SET delinquent = true, days_past_due = 34 WHERE number = '102'",
            )
            .await;
        self.apply_items([build_walk_complete(walk_id)]).await;
        walk_id
    }
}
