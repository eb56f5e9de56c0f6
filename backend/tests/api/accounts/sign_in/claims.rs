use latchwalk_server::models::Permissions;
use rstest::rstest;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::fixture::*;

fn list_granted_flags(grant: &Value) -> Vec<&str> {
    let profile = grant["user"]["accessProfile"].as_object().unwrap();
    let granted_flags = profile.iter().filter(|(_, value)| **value == true);
    granted_flags.map(|(flag, _)| flag.as_str()).collect()
}

#[sqlx::test]
async fn same_subject_with_a_new_email_is_the_same_user(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    let first_user = fixture.sign_in().await;
    fixture
        .provider
        .set_claim("email", json!("renamed@summit.example"));

    let second_user = fixture.sign_in().await;

    assert_eq!(second_user.id, first_user.id);
}

#[sqlx::test]
async fn same_email_with_a_new_subject_is_another_user(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    let first_user = fixture.sign_in().await;
    fixture.provider.set_claim("sub", json!("subject-2"));

    let second_user = fixture.sign_in().await;

    assert_ne!(second_user.id, first_user.id);
}

#[sqlx::test]
async fn same_subject_at_a_new_issuer_is_another_user(pool: PgPool) {
    let first_fixture = SignInFixture::start(pool.clone()).await;
    let first_user = first_fixture.sign_in().await;

    let second_user = SignInFixture::start(pool).await.sign_in().await;

    assert_ne!(second_user.id, first_user.id);
}

#[sqlx::test]
async fn user_without_an_email_signs_in(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    fixture.provider.remove_claim("email");

    let response = fixture.attempt_sign_in().await;

    assert_eq!(response.status, 200);
}

#[sqlx::test]
async fn user_without_a_name_is_shown_by_email(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    fixture.provider.remove_claim("name");

    let response = fixture.attempt_sign_in().await;

    assert_eq!(response.body["user"]["name"], "staff@summit.example");
}

#[sqlx::test]
async fn missing_permission_claim_grants_nothing(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;

    let response = fixture.attempt_sign_in().await;

    assert_eq!(
        response.body["user"]["accessProfile"],
        json!(Permissions::default())
    );
}

#[rstest]
#[case::array(json!(["overlock", "delinquency"]), &["canDelinquency", "canOverlock"])]
#[case::single_string(json!("tasks"), &["canTasks"])]
#[case::typed_list(json!("Tasks, Reports "), &["canReports", "canTasks"])]
#[case::similar_words(json!(["no overlock", "tasks-readonly"]), &[])]
#[case::wrong_type(json!(true), &[])]
#[sqlx::test]
async fn permission_claim_sets_the_access_profile(
    #[case] claim: Value,
    #[case] expected_flags: &[&str],
    #[ignore] pool: PgPool,
) {
    let fixture = SignInFixture::start(pool).await;
    fixture.provider.set_claim("permissions", claim);

    let response = fixture.attempt_sign_in().await;

    assert_eq!(list_granted_flags(&response.body), expected_flags);
}

#[rstest]
#[case::array(json!(["unknown", "17"]))]
#[case::single_string(json!("17"))]
#[case::typed_list(json!("16, 17"))]
#[case::number(json!(17))]
#[sqlx::test]
async fn facility_claim_assigns_the_facility(#[case] claim: Value, #[ignore] pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    let facility = fixture.app.create_facility(1).await;
    fixture
        .app
        .execute_sql("UPDATE facilities SET code = '17'")
        .await;
    fixture.provider.set_claim("facilities", claim);

    let response = fixture.attempt_sign_in().await;

    assert_eq!(response.body["user"]["facilityIds"], json!([facility.id]));
}

#[rstest]
#[case::active_as_text("active", "True", 200)]
#[case::inactive_as_text("active", "false", 403)]
#[case::standard_boolean_as_text("email_verified", "true", 200)]
#[case::standard_timestamp_as_text("updated_at", "2027-01-01T00:00:00.000Z", 200)]
#[sqlx::test]
async fn claim_sent_as_a_string_is_parsed(
    #[case] name: &str,
    #[case] value: &str,
    #[case] expected_status: u16,
    #[ignore] pool: PgPool,
) {
    let fixture = SignInFixture::start(pool).await;
    fixture.provider.set_claim(name, json!(value));

    let response = fixture.attempt_sign_in().await;

    assert_eq!(response.status, expected_status);
}

#[sqlx::test]
async fn claims_may_be_only_in_user_info(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    fixture.provider.remove_claim("active");
    fixture.provider.lock_state().user_info_claims =
        json!({ "active": true, "permissions": ["tasks"] });

    let response = fixture.attempt_sign_in().await;

    assert_eq!(list_granted_flags(&response.body), ["canTasks"]);
}

#[sqlx::test]
async fn provider_needs_no_user_info_endpoint(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    fixture.provider.lock_state().metadata["userinfo_endpoint"] = Value::Null;

    let response = fixture.attempt_sign_in().await;

    assert_eq!(response.status, 200);
}

#[sqlx::test]
async fn missing_active_claim_fails_as_a_setup_fault(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    fixture.provider.remove_claim("active");

    let response = fixture.attempt_sign_in().await;

    assert_eq!(response.get_error(), (400, "sign_in_failed"));
}
