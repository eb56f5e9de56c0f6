//! `POST /walks`: starts a walk without an outbox item.

use uuid::Uuid;

use super::batch::Batch;
use super::references::find_open_walk_id;
use super::walk_start::start_walk;
use crate::error::{ApiError, ApiResult};
use crate::models::{ChecklistTemplate, ErrorCode, StartWalkRequest, StartWalkResponse, WalkStart};
use crate::services::access::FacilityAccess;
use crate::state::AppState;

/// Resumes the user's open walk whatever its type and scope: unlike a device, the caller holds no
/// checks that were made for another walk.
pub async fn start_or_resume_walk(
    state: &AppState,
    access: FacilityAccess,
    templates: &[ChecklistTemplate],
    request: StartWalkRequest,
) -> ApiResult<StartWalkResponse> {
    let walk = build_walk_start(templates, request)?;
    let mut batch = Batch::begin(state, access).await?;
    if let Some(walk_id) = find_open_walk_id(&mut batch).await? {
        return Ok(StartWalkResponse {
            walk_id,
            is_resumed: true,
        });
    }
    let started_at = batch.now;
    let walk_id = start_walk(&mut batch, &walk, started_at).await?;
    batch.commit(state).await?;
    Ok(StartWalkResponse {
        walk_id,
        is_resumed: false,
    })
}

fn build_walk_start(
    templates: &[ChecklistTemplate],
    request: StartWalkRequest,
) -> ApiResult<WalkStart> {
    let find_template = |id: &String| {
        templates
            .iter()
            .find(|template| template.id == *id)
            .ok_or_else(|| {
                ApiError::new(
                    ErrorCode::NotFound,
                    format!("this organization has no checklist template {id:?}"),
                )
            })
    };
    let template = request
        .template_id
        .as_ref()
        .map(find_template)
        .transpose()?;
    Ok(WalkStart {
        walk_id: Uuid::now_v7(),
        walk_type: request.walk_type,
        template_id: request.template_id,
        template_name: template.map(|template| template.name.clone()),
        checklist_items: template
            .map(|template| template.items.clone())
            .unwrap_or_default(),
        group_ids: request.group_ids,
        has_pending_completion: None,
    })
}
