//! Delivers queued report mail.

use std::time::Duration;

use lettre::Message;
use tokio_util::sync::CancellationToken;
use tracing::Instrument;

use super::{StepOutcome, spawn_loop};
use crate::error::{ApiError, ApiResult};
use crate::models::Permission;
use crate::services::access::{authorize_facility, load_user};
use crate::services::report_mail::deliveries::{Delivery, claim_delivery, record_outcome};
use crate::services::report_mail::mailer::{DeliveryFailure, Mailer, SmtpMailer};
use crate::services::report_mail::message::build_message;
use crate::services::reports::{render_mail, render_report};
use crate::state::AppState;

const SMTP_TIMEOUT: Duration = Duration::from_secs(30);
/// Covers rendering and `SMTP_TIMEOUT`.
pub const LEASE_DURATION: Duration = Duration::from_secs(60);
const RECORD_RETRY_DELAY: Duration = Duration::from_millis(500);
/// With two, one stalled SMTP session does not delay other mail.
const WORKER_COUNT: usize = 2;

pub fn spawn_jobs(state: &AppState, shutdown: &CancellationToken) -> anyhow::Result<()> {
    let mailer = SmtpMailer::new(&state.config.smtp_url, SMTP_TIMEOUT)?;
    for mailer in std::iter::repeat_n(mailer, WORKER_COUNT) {
        spawn_loop("report_mail", state, shutdown, move |state| {
            let mailer = mailer.clone();
            async move { deliver_next_message(&state, &mailer).await }
        });
    }
    Ok(())
}

/// Makes one attempt for one recipient.
pub async fn deliver_next_message(state: &AppState, mailer: &dyn Mailer) -> ApiResult<StepOutcome> {
    let now = state.clock.now();
    let lease_end = now + LEASE_DURATION;
    let Some(delivery) = claim_delivery(&state.pool, now, lease_end).await? else {
        return Ok(StepOutcome::Idle);
    };
    let span = tracing::info_span!("report_mail", send_id = %delivery.send_id, delivery.attempts);
    let outcome = attempt_delivery(state, mailer, &delivery)
        .instrument(span)
        .await;
    // A message whose outcome is not recorded by `lease_end` is sent again.
    while let Err(error) = record_outcome(&state.pool, &delivery, &outcome, state.clock.now()).await
    {
        if state.clock.now() >= lease_end {
            return Err(error.into());
        }
        tracing::warn!(send_id = %delivery.send_id, "recording the outcome failed: {error}");
        tokio::time::sleep(RECORD_RETRY_DELAY).await;
    }
    Ok(StepOutcome::Processed)
}

async fn attempt_delivery(
    state: &AppState,
    mailer: &dyn Mailer,
    delivery: &Delivery,
) -> Result<(), DeliveryFailure> {
    match compose_message(state, delivery).await {
        Ok(message) => mailer.send_message(message).await,
        Err(ApiError::Rejected(_)) => Err(DeliveryFailure::new_permanent(
            "The person who set up this email no longer has access to reports. \
             In Settings, turn automatic email off and on again.",
        )),
        Err(error) => {
            tracing::error!("rendering the report failed: {error:#}");
            Err(DeliveryFailure::new_temporary(
                "The server couldn't prepare the report.",
            ))
        }
    }
}

/// Renders with the requester's current permissions, so that a revocation covers queued mail.
async fn compose_message(state: &AppState, delivery: &Delivery) -> ApiResult<Message> {
    let requester = load_user(&state.pool, delivery.requested_by).await?;
    let access = authorize_facility(&state.pool, &requester, delivery.facility_id).await?;
    access.require_permission(Permission::Reports)?;
    let mail = render_report(state, &access, delivery.walk_id, render_mail).await?;
    Ok(build_message(&state.config.mail_from, delivery, mail)?)
}
