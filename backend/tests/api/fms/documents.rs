//! Builders of fmsA responses.

use serde_json::{Value, json};
use wiremock::ResponseTemplate;

use crate::support::merge_fields;

/// The start time of `FakeClock`, at which the fixture's units were last updated.
pub const START_TIME: &str = "2027-01-08T14:00:00Z";
pub const LISTING_TIME: &str = "2027-01-08T14:00:05Z";
pub const ACTION_TIME: &str = "2027-01-08T14:00:10Z";
pub const PAID_MESSAGE: &str = "Balance was paid in full today.";

pub fn build_response(status: u16, body: Value) -> ResponseTemplate {
    ResponseTemplate::new(status).set_body_json(body)
}

pub fn build_page(records: &[Value]) -> ResponseTemplate {
    build_response(
        200,
        json!({ "data": records, "next_cursor": null, "as_of": LISTING_TIME }),
    )
}

pub fn build_facility(code: &str, fields: Value) -> Value {
    let facility = json!({
        "code": code,
        "name": "Cedar Park",
        "timezone": "America/Chicago",
        "supports_overlock": true,
        "supports_delinquency": true,
    });
    merge_fields(facility, fields)
}

/// Without `fields`, this equals the unit that `TestApp::create_facility` stores.
pub fn build_unit(number: &str, fields: Value) -> Value {
    let unit = json!({
        "id": number,
        "number": number,
        "size": "10x10",
        "group": { "id": "A", "name": "A", "sort_order": 1 },
        "status": "occupied",
        "days_past_due": 0,
        "overlocked": false,
        "deleted": false,
        "updated_at": START_TIME,
    });
    merge_fields(unit, fields)
}

pub fn build_units(numbers: &[&str]) -> Vec<Value> {
    numbers
        .iter()
        .map(|number| build_unit(number, json!({})))
        .collect()
}

/// The returned unit 101 is overlocked.
pub fn build_applied_action() -> ResponseTemplate {
    let unit = build_unit(
        "101",
        json!({ "overlocked": true, "updated_at": ACTION_TIME }),
    );
    build_response(201, json!({ "status": "applied", "unit": unit }))
}

pub fn build_rejected_action() -> ResponseTemplate {
    let unit = build_unit("101", json!({ "updated_at": ACTION_TIME }));
    build_response(
        409,
        json!({ "status": "rejected", "message": PAID_MESSAGE, "unit": unit }),
    )
}

pub fn build_task(fields: Value) -> Value {
    let task = json!({
        "id": "T-1",
        "title": "Replace the latch",
        "description": "",
        "priority": "normal",
        "created_at": START_TIME,
    });
    merge_fields(task, fields)
}
