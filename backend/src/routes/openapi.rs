//! The parts of the OpenAPI document that no single handler describes.

use utoipa::openapi::path::Operation;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, OpenApi, Ref, ResponseBuilder};

use crate::models::ErrorBody;

#[derive(utoipa::OpenApi)]
#[openapi(
    info(title = "Latchwalk API"),
    security(("bearer" = [])),
    components(schemas(ErrorBody))
)]
pub struct ApiDocument;

/// Adds the bearer scheme, and the error responses that the middleware gives on every route.
pub fn complete_document(mut document: OpenApi) -> OpenApi {
    // utoipa copies Cargo's empty `license` field, which is not a valid license object.
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "bearer",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    let path_items = document.paths.paths.values_mut();
    for operation in path_items
        .flat_map(|item| [&mut item.get, &mut item.post])
        .flatten()
    {
        // A public operation overrides the document's requirement with `security(())`.
        if operation.security.is_none() {
            add_error_response(
                operation,
                "401",
                "The session is missing, expired or revoked",
            );
        }
        add_error_response(operation, "default", "Invalid request or server fault");
    }
    document
}

fn add_error_response(operation: &mut Operation, status: &str, description: &str) {
    let content = Content::new(Some(Ref::from_schema_name("ErrorBody")));
    let response = ResponseBuilder::new()
        .description(description)
        .content("application/json", content);
    let responses = &mut operation.responses.responses;
    responses.entry(status.into()).or_insert(response.into());
}
