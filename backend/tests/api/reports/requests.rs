//! Reads history and reports as a `Device`, and sends their mail.

use latchwalk_server::jobs::StepOutcome;
use latchwalk_server::jobs::report_mail::deliver_next_message;
use latchwalk_server::services::access::{authorize_facility, load_user};
use latchwalk_server::services::report_mail::mailer::Mailer;
use latchwalk_server::services::reports::{ReportMail, render_mail, render_report};

use super::prelude::*;
use crate::support::JsonResponse;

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
}
