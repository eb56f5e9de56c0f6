use std::sync::Mutex;

use async_trait::async_trait;
pub use chrono::TimeDelta;
use latchwalk_server::jobs::StepOutcome;
use latchwalk_server::jobs::report_mail::deliver_next_message;
use latchwalk_server::services::access::{authorize_facility, load_user};
pub use latchwalk_server::services::report_mail::mailer::{DeliveryFailure, Mailer};
use latchwalk_server::services::reports::{ReportMail, render_mail, render_report};
use lettre::Message;

use crate::support::JsonResponse;
pub use crate::sync::prelude::*;

pub const RECIPIENT: &str = "owner@example.com";

/// Records every attempt, and fails those for one recipient.
#[derive(Default)]
pub struct FakeMailer {
    failure: Option<(&'static str, DeliveryFailure)>,
    attempts: Mutex<Vec<Message>>,
}

impl FakeMailer {
    pub fn with_failure(recipient: &'static str, failure: DeliveryFailure) -> Self {
        Self {
            failure: Some((recipient, failure)),
            ..Self::default()
        }
    }

    pub fn list_recipients(&self) -> Vec<String> {
        let attempts = self.attempts.lock().unwrap();
        let addresses = attempts.iter().flat_map(|message| message.envelope().to());
        addresses.map(ToString::to_string).collect()
    }

    pub fn get_attempt(&self, index: usize) -> Message {
        self.attempts.lock().unwrap()[index].clone()
    }
}

#[async_trait]
impl Mailer for FakeMailer {
    async fn send_message(&self, message: Message) -> Result<(), DeliveryFailure> {
        let recipient = message.envelope().to()[0].to_string();
        self.attempts.lock().unwrap().push(message);
        match &self.failure {
            Some((failing_recipient, failure)) if *failing_recipient == recipient => {
                Err(failure.clone())
            }
            _ => Ok(()),
        }
    }
}

/// Returns the value at the JSON `pointer` of each element of `array`.
pub fn select_values(array: &Value, pointer: &str) -> Value {
    let elements = array.as_array().unwrap().iter();
    elements
        .map(|element| element.pointer(pointer).cloned())
        .collect()
}

impl Device {
    pub async fn get_history(&self, query: &str) -> JsonResponse {
        let path = format!("/facilities/{}/walks?{query}", self.facility.id);
        self.app.get_json(&self.user, &path).await
    }

    /// `suffix` follows `/walks/{walk_id}`.
    pub async fn get_walk_route(&self, walk_id: Uuid, suffix: &str) -> JsonResponse {
        self.app
            .get_json(&self.user, &format!("/walks/{walk_id}{suffix}"))
            .await
    }

    pub async fn get_print_html(&self, walk_id: Uuid) -> String {
        let response = self.get_walk_route(walk_id, "/report/print").await;
        response.body["html"].as_str().unwrap().into()
    }

    /// The send that history shows for the most recent walk.
    pub async fn get_latest_send(&self) -> Value {
        self.get_history("").await.body["entries"][0]["latestSend"].take()
    }

    pub async fn post_email_request(&self, walk_id: Uuid, body: &Value) -> JsonResponse {
        self.app
            .post_json(&self.user, &format!("/walks/{walk_id}/report/email"), body)
            .await
    }

    pub async fn email_report(&self, walk_id: Uuid, recipients: &[&str]) -> JsonResponse {
        let body = json!({ "id": Uuid::new_v4(), "recipients": recipients });
        self.post_email_request(walk_id, &body).await
    }

    /// Completes a walk with automatic email on.
    pub async fn queue_report(&self, recipients: &[&str]) -> Uuid {
        self.apply_items([build_report_setting_update(recipients)])
            .await;
        self.create_completed_walk(&["ok"]).await
    }

    pub async fn deliver_due_mail(&self, mailer: &dyn Mailer) {
        while deliver_next_message(&self.app.state, mailer).await.unwrap() == StepOutcome::Processed
        {
        }
    }

    pub async fn render_mail(&self, walk_id: Uuid) -> ReportMail {
        let state = &self.app.state;
        let user = load_user(&state.pool, self.user.id).await.unwrap();
        let access = authorize_facility(&state.pool, &user, self.facility.id)
            .await
            .unwrap();
        render_report(state, &access, walk_id, render_mail)
            .await
            .unwrap()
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
        self.execute_sql("UPDATE delinquency_actions SET walk_id = (SELECT id FROM walks)")
            .await;
        self.execute_sql(
            "UPDATE units SET delinquent = true, days_past_due = 34 WHERE number = '102'",
        )
        .await;
        self.apply_items([build_walk_complete(walk_id)]).await;
        walk_id
    }
}
