//! The fmsB responses that its simulator never gives.

use latchwalk_server::jobs::StepOutcome;
use latchwalk_server::models::FmsType;
use rstest::rstest;
use serde_json::json;
use sqlx::PgPool;
use wiremock::ResponseTemplate;

use super::documents::LISTING_TIME;
use super::fixture::FmsFixture;
use crate::support::wait_until;

fn build_xml_response(code: u16, result: &str) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_string(format!(
        r#"<?xml version="1.0" encoding="utf-8"?>
        <Response><Code>{code}</Code><Message>Ledger &amp; lease closed</Message>{result}</Response>"#
    ))
}

fn build_unit_list(
    [rented, reserved, rentable]: [bool; 3],
    paid_through: &str,
) -> ResponseTemplate {
    let result = format!(
        "<Result>
           <Generated>{LISTING_TIME}</Generated><BusinessDate>2027-01-08</BusinessDate>
           <UnitCount>1</UnitCount>
           <Unit>
             <UnitId>101</UnitId><UnitName>101</UnitName><Width>7.50</Width><Length>10.0</Length>
             <AreaId>A</AreaId><AreaName>A</AreaName><AreaOrder>1</AreaOrder>
             <Rented>{rented}</Rented><Reserved>{reserved}</Reserved><Rentable>{rentable}</Rentable>
             <PaidThrough>{paid_through}</PaidThrough><Overlocked>false</Overlocked>
             <Modified>{LISTING_TIME}</Modified>
           </Unit>
         </Result>"
    );
    build_xml_response(0, &result)
}

#[rstest]
#[case::paid_through_today([true, false, true], "2027-01-08", "7.5x10 occupied 0")]
#[case::paid_through_yesterday([true, false, true], "2027-01-07", "7.5x10 occupied 1")]
#[case::prepaid([true, false, true], "2027-03-01", "7.5x10 occupied 0")]
#[case::rented_wins([true, true, false], "2026-12-31", "7.5x10 occupied 8")]
#[case::unrentable_wins([false, true, false], "2026-01-01", "7.5x10 unrentable 0")]
#[case::reserved([false, true, true], "2026-01-01", "7.5x10 reserved 0")]
#[case::vacated([false, false, true], "2026-01-01", "7.5x10 vacant 0")]
#[sqlx::test]
async fn size_status_and_days_past_due_are_derived(
    #[case] flags: [bool; 3],
    #[case] paid_through: &'static str,
    #[case] expected: &'static str,
    #[ignore] pool: PgPool,
) {
    let fixture = FmsFixture::start_with_type(pool, FmsType::FmsB).await;
    fixture
        .mock_route("POST", "/service$", build_unit_list(flags, paid_through))
        .await;

    fixture.run_poll_step().await;

    let sql = "SELECT concat_ws(' ', size, status, days_past_due) FROM units WHERE NOT deleted";
    assert_eq!(fixture.app.query_strings(sql).await, [expected]);
}

#[rstest]
#[case::invalid_credentials(10, "rejected")]
#[case::rate_limited(40, "rejected")]
#[case::undocumented(99, "pending")]
#[sqlx::test]
async fn error_code_inside_a_200_is_not_a_success(
    #[case] code: u16,
    #[case] expected: &'static str,
    #[ignore] pool: PgPool,
) {
    let fixture = FmsFixture::start_with_type(pool, FmsType::FmsB).await;
    fixture
        .mock_route("POST", "/service$", build_xml_response(code, ""))
        .await;

    let response = fixture.post_follow_up(json!({})).await;

    assert_eq!(response.body["fmsState"], expected);
}

#[sqlx::test]
async fn rejected_follow_up_makes_a_poll_due_at_once(pool: PgPool) {
    let fixture = FmsFixture::start_with_type(pool, FmsType::FmsB).await;
    fixture
        .mock_route("POST", "/service$", build_xml_response(30, ""))
        .await;
    fixture.run_poll_step().await;

    fixture.post_follow_up(json!({})).await;

    assert_eq!(fixture.run_poll_step().await, StepOutcome::Processed);
}

/// Blocks a poll at its last write while the FMS rejects a follow-up.
async fn reject_follow_up_during_poll(fixture: &FmsFixture) {
    let unit_list = build_unit_list([true, false, true], "2027-01-01");
    fixture.mock_route("POST", "/service$", unit_list).await;
    let mut lock_holder = fixture.app.state.pool.begin().await.unwrap();
    sqlx::query("SELECT FROM facilities FOR NO KEY UPDATE")
        .execute(&mut *lock_holder)
        .await
        .unwrap();
    tokio::join!(fixture.run_poll_step(), async {
        wait_until(async || fixture.list_unit_numbers().await == ["101"]).await;
        fixture
            .mock_route("POST", "/service$", build_xml_response(30, ""))
            .await;
        fixture.post_follow_up(json!({})).await;
        lock_holder.rollback().await.unwrap();
    });
}

#[sqlx::test]
async fn follow_up_rejected_during_a_poll_makes_another_poll_due(pool: PgPool) {
    let fixture = FmsFixture::start_with_type(pool, FmsType::FmsB).await;

    reject_follow_up_during_poll(&fixture).await;

    assert_eq!(fixture.run_poll_step().await, StepOutcome::Processed);
}

#[sqlx::test]
async fn ledger_note_text_is_encoded_as_well_formed_xml(pool: PgPool) {
    let fixture = FmsFixture::start_with_type(pool, FmsType::FmsB).await;

    fixture
        .post_follow_up(json!({ "outcome": "</Text> & \u{1b}more" }))
        .await;

    let requests = fixture.list_requests("POST", "/service").await;
    let body = String::from_utf8_lossy(&requests[0].body);
    assert!(
        body.contains("<Text>&lt;/Text&gt; &amp; more</Text>"),
        "{body}"
    );
}
