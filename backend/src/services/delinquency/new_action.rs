//! The validated form of both action requests.

use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::models::{DelinquencyActionType, FollowUpRequest, FollowUpType, OverlockRequest};
use crate::services::text::{MAX_NOTE_LENGTH, validate_text};

const MAX_OUTCOME_LENGTH: usize = 200;

pub struct NewAction {
    pub id: Uuid,
    pub walk_id: Option<Uuid>,
    pub action_type: DelinquencyActionType,
    pub outcome: String,
    pub note: Option<String>,
}

impl NewAction {
    pub fn format_fms_text(&self) -> String {
        match &self.note {
            Some(note) => format!("{}\n{note}", self.outcome),
            None => self.outcome.clone(),
        }
    }
}

impl From<OverlockRequest> for NewAction {
    fn from(request: OverlockRequest) -> Self {
        Self {
            id: request.id,
            walk_id: request.walk_id,
            action_type: if request.overlocked {
                DelinquencyActionType::Overlock
            } else {
                DelinquencyActionType::RemoveOverlock
            },
            outcome: String::new(),
            note: None,
        }
    }
}

impl TryFrom<FollowUpRequest> for NewAction {
    type Error = ApiError;

    fn try_from(request: FollowUpRequest) -> ApiResult<Self> {
        let outcome = validate_text("outcome", &request.outcome, 1..=MAX_OUTCOME_LENGTH)?;
        let note = validate_text(
            "note",
            request.note.as_deref().unwrap_or_default(),
            0..=MAX_NOTE_LENGTH,
        )?;
        Ok(Self {
            id: request.id,
            walk_id: request.walk_id,
            action_type: match request.follow_up_type {
                FollowUpType::Call => DelinquencyActionType::Call,
                FollowUpType::Letter => DelinquencyActionType::Letter,
                FollowUpType::Visit => DelinquencyActionType::Visit,
            },
            outcome: outcome.into(),
            note: (!note.is_empty()).then(|| note.into()),
        })
    }
}
