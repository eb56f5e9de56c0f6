//! Builds the MIME message of one delivery.

use lettre::Message;
use lettre::message::header::ContentType;
use lettre::message::{Attachment, Mailbox, MultiPart, SinglePart};

use super::deliveries::Delivery;
use crate::services::reports::ReportMail;

pub fn build_message(
    sender: &Mailbox,
    delivery: &Delivery,
    mail: ReportMail,
) -> anyhow::Result<Message> {
    let mut html_part = MultiPart::related().singlepart(SinglePart::html(mail.html));
    for (content_id, jpeg) in mail.images {
        let image =
            Attachment::new_inline(content_id).body(jpeg, ContentType::parse("image/jpeg")?);
        html_part = html_part.singlepart(image);
    }
    let body = MultiPart::alternative()
        .singlepart(SinglePart::plain(mail.text))
        .multipart(html_part);
    let csv = Attachment::new(mail.csv_file_name)
        .body(mail.csv, ContentType::parse("text/csv; charset=utf-8")?);
    Ok(Message::builder()
        .message_id(Some(build_message_id(sender, delivery)))
        .from(sender.clone())
        .to(Mailbox::new(None, delivery.recipient.parse()?))
        .subject(mail.subject)
        .multipart(MultiPart::mixed().multipart(body).singlepart(csv))?)
}

/// The id is the same on every attempt, so that a mailbox can drop the copy that follows a crash
/// between the server's acceptance and our record of it.
fn build_message_id(sender: &Mailbox, delivery: &Delivery) -> String {
    format!(
        "<{}.{}@{}>",
        delivery.send_id,
        delivery.recipient_index,
        sender.email.domain()
    )
}
