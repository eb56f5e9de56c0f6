//! Authentication, paging and JSON decoding for fmsA.

use chrono::{DateTime, Utc};
use reqwest::{Method, RequestBuilder, StatusCode};
use secrecy::ExposeSecret;
use serde::de::DeserializeOwned;

use super::FmsAConnector;
use super::wire::{ErrorBody, Page, PageQuery};
use crate::fms::http::{FmsResponse, build_url, send_request};
use crate::fms::{FmsError, FmsResult};

/// Ends a listing whose cursors form a cycle.
const MAX_PAGE_COUNT: usize = 500;

impl FmsAConnector {
    /// Builds a request for `segments` under `/v1/facilities`.
    pub(super) fn build_request(&self, method: Method, segments: &[&str]) -> RequestBuilder {
        let url = build_url(
            &self.connection.base_url,
            &[&["v1", "facilities"], segments].concat(),
        );
        self.http_client
            .request(method, url)
            .header("X-Api-Key", self.connection.secret.expose_secret())
    }

    /// Returns the records of every page, with the `as_of` of the first.
    pub(super) async fn fetch_all_pages<Record: DeserializeOwned>(
        &self,
        segments: &[&str],
        updated_since: Option<DateTime<Utc>>,
    ) -> FmsResult<Page<Record>> {
        let mut listing = self
            .fetch_page(
                segments,
                PageQuery {
                    updated_since,
                    cursor: None,
                },
            )
            .await?;
        let mut page_count = 1;
        while listing.next_cursor.is_some() {
            if page_count == MAX_PAGE_COUNT {
                return Err(FmsError::InvalidResponse(format!(
                    "the listing exceeds {MAX_PAGE_COUNT} pages"
                )));
            }
            let cursor = listing.next_cursor.take();
            let page = self
                .fetch_page::<Record>(
                    segments,
                    PageQuery {
                        updated_since,
                        cursor,
                    },
                )
                .await?;
            listing.data.extend(page.data);
            listing.next_cursor = page.next_cursor;
            page_count += 1;
        }
        Ok(listing)
    }

    async fn fetch_page<Record: DeserializeOwned>(
        &self,
        segments: &[&str],
        query: PageQuery,
    ) -> FmsResult<Page<Record>> {
        let request = self.build_request(Method::GET, segments).query(&query);
        parse_body(&send_request(request).await?.require_success()?)
    }
}

pub fn parse_body<Body: DeserializeOwned>(response: &FmsResponse) -> FmsResult<Body> {
    // serde's own message can quote a value of the body.
    serde_json::from_slice(&response.body).map_err(|error| {
        FmsError::InvalidResponse(format!(
            "JSON error of category {:?} at line {}, column {}",
            error.classify(),
            error.line(),
            error.column()
        ))
    })
}

/// Distinguishes the FMS's own answer from a 404 of a proxy or of a wrong base URL.
pub fn is_not_found(response: &FmsResponse, error_code: &str) -> bool {
    response.status == StatusCode::NOT_FOUND
        && parse_body::<ErrorBody>(response).is_ok_and(|body| body.error == error_code)
}
