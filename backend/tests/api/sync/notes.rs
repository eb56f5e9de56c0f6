use super::prelude::*;

#[rstest]
#[case::longest("🔒".repeat(2_000), "applied")]
#[case::too_long("🔒".repeat(2_001), "invalid_text")]
#[case::blank(" \r\n\t".into(), "invalid_text")]
#[sqlx::test]
async fn note_has_1_to_2000_code_points(
    #[case] text: String,
    #[case] expected: &str,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;
    let note = build_note_add(&device.start_walk().await.owner, &text);

    assert_eq!(device.replay_items([note]).await, [expected]);
}

#[rstest]
#[sqlx::test]
async fn note_is_returned_with_its_owner_and_author(
    #[values("unitCheck", "task")] owner_type: &str,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;
    let owner = device.create_owner(owner_type).await.owner;
    let note = build_note_add(&owner, " Door bent\n");
    let expected = json!([{
        "id": note["payload"]["noteId"],
        "owner": owner,
        "text": "Door bent",
        "authorId": device.user.id,
        "authorName": "Site Staff",
        "createdAt": DEVICE_AT,
    }]);

    device.apply_items([note]).await;

    assert_eq!(json!(device.pull_first_page().await.notes), expected);
}

#[sqlx::test]
async fn markup_and_sql_in_a_note_are_stored_verbatim(pool: PgPool) {
    let device = Device::start(pool).await;
    let text = "<script>=1+1\r\n100% '); DROP TABLE notes; -- \\u0000 $1";

    device
        .apply_items([build_note_add(&device.start_walk().await.owner, text)])
        .await;

    assert_eq!(device.pull_first_page().await.notes[0].text, text);
}

#[sqlx::test]
async fn delinquency_action_accepts_no_note_from_the_outbox(pool: PgPool) {
    let device = Device::start(pool).await;
    let owner = json!({ "type": "delinquency", "actionId": Uuid::new_v4() });

    let outcomes = device
        .replay_items([build_note_add(&owner, "Called")])
        .await;

    assert_eq!(outcomes, ["invalid_request"]);
}
