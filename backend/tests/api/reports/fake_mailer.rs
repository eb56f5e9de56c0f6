use std::sync::Mutex;

use async_trait::async_trait;
use latchwalk_server::services::report_mail::mailer::{DeliveryFailure, Mailer};
use lettre::Message;

/// Records every attempt, and fails those for one recipient.
#[derive(Default)]
pub struct FakeMailer {
    failure: Option<(&'static str, DeliveryFailure)>,
    attempts: Mutex<Vec<Message>>,
}

impl FakeMailer {
    pub fn with_failure(recipient: &'static str, failure: DeliveryFailure) -> Self {
        Self {
            failure: Some((recipient, failure)),
            ..Self::default()
        }
    }

    pub fn list_recipients(&self) -> Vec<String> {
        let attempts = self.attempts.lock().unwrap();
        let addresses = attempts.iter().flat_map(|message| message.envelope().to());
        addresses.map(ToString::to_string).collect()
    }

    pub fn get_attempt(&self, index: usize) -> Message {
        self.attempts.lock().unwrap()[index].clone()
    }
}

#[async_trait]
impl Mailer for FakeMailer {
    async fn send_message(&self, message: Message) -> Result<(), DeliveryFailure> {
        let recipient = message.envelope().to()[0].to_string();
        self.attempts.lock().unwrap().push(message);
        match &self.failure {
            Some((failing_recipient, failure)) if *failing_recipient == recipient => {
                Err(failure.clone())
            }
            _ => Ok(()),
        }
    }
}
