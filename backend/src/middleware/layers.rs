//! The behavior that wraps every route.

use std::time::Duration;

use axum::Router;
use axum::extract::{DefaultBodyLimit, Request};
use axum::http::header::{CACHE_CONTROL, X_CONTENT_TYPE_OPTIONS};
use axum::http::{HeaderValue, Method, Uri};
use axum::response::IntoResponse;
use tower::ServiceBuilder;
use tower_http::CompressionLevel;
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::compression::CompressionLayer;
use tower_http::compression::predicate::{NotForContentType, Predicate, SizeAbove};
use tower_http::set_header::SetResponseHeaderLayer;
use tower_http::timeout::RequestBodyTimeoutLayer;
use tower_http::trace::{DefaultOnResponse, TraceLayer};
use tracing::{Level, Span};

use crate::error::ApiError;
use crate::models::ErrorCode;

/// For routes that set no limit of their own.
const DEFAULT_BODY_LIMIT_BYTES: usize = 256 * 1024;
/// The longest pause within a request body; a slow upload that keeps moving has no limit.
const BODY_IDLE_TIMEOUT: Duration = Duration::from_secs(60);
/// A smaller body already fits in one packet.
const MIN_COMPRESSED_BYTES: u16 = 1024;

pub fn apply_layers(router: Router) -> Router {
    let logging = TraceLayer::new_for_http()
        .make_span_with(create_request_span)
        .on_response(DefaultOnResponse::new().level(Level::INFO))
        // `ApiError` logs a failure together with its cause.
        .on_failure(());
    let compression = CompressionLayer::new()
        .quality(CompressionLevel::Fastest)
        .compress_when(SizeAbove::new(MIN_COMPRESSED_BYTES.into()).and(NotForContentType::IMAGES));
    let set_header =
        |name, value| SetResponseHeaderLayer::overriding(name, HeaderValue::from_static(value));
    let layers = ServiceBuilder::new()
        .layer(logging)
        .layer(compression)
        // A phone's HTTP cache would otherwise write responses to disk.
        .layer(set_header(CACHE_CONTROL, "no-store"))
        .layer(set_header(X_CONTENT_TYPE_OPTIONS, "nosniff"))
        .layer(CatchPanicLayer::custom(|_| {
            ApiError::from(anyhow::anyhow!("the handler panicked")).into_response()
        }))
        .layer(RequestBodyTimeoutLayer::new(BODY_IDLE_TIMEOUT))
        .layer(DefaultBodyLimit::max(DEFAULT_BODY_LIMIT_BYTES));
    router
        .fallback(reject_unknown_route)
        .method_not_allowed_fallback(reject_method)
        .layer(layers)
}

/// Leaves out the query string, which holds the authorization code on the SSO callback.
fn create_request_span(request: &Request) -> Span {
    // At the error level, the span also annotates errors under `RUST_LOG=warn`.
    tracing::error_span!(
        "request",
        method = %request.method(),
        path = request.uri().path(),
        user_id = tracing::field::Empty,
    )
}

async fn reject_unknown_route(uri: Uri) -> ApiError {
    ApiError::new(
        ErrorCode::NotFound,
        format!("no route matches {}", uri.path()),
    )
}

async fn reject_method(method: Method, uri: Uri) -> ApiError {
    ApiError::new(
        ErrorCode::MethodNotAllowed,
        format!("method {method} is not allowed on {}", uri.path()),
    )
}
