//! The interface to the mail server, and its SMTP implementation.

use std::time::Duration;

use anyhow::Context;
use async_trait::async_trait;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use secrecy::{ExposeSecret, SecretString};

const MAX_REPLY_LENGTH: usize = 200;

#[derive(Clone, Debug, PartialEq, Eq)]
pub struct DeliveryFailure {
    pub is_permanent: bool,
    /// Shown to users.
    pub reason: String,
}

impl DeliveryFailure {
    pub fn new_temporary(reason: impl Into<String>) -> Self {
        Self {
            is_permanent: false,
            reason: reason.into(),
        }
    }

    pub fn new_permanent(reason: impl Into<String>) -> Self {
        Self {
            is_permanent: true,
            reason: reason.into(),
        }
    }
}

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send_message(&self, message: Message) -> Result<(), DeliveryFailure>;
}

#[derive(Clone)]
pub struct SmtpMailer {
    // lettre's `pool` feature is off: it would reuse a connection that a timeout left mid-command.
    transport: AsyncSmtpTransport<Tokio1Executor>,
    timeout: Duration,
}

impl SmtpMailer {
    /// `timeout` covers a whole SMTP session; lettre's own timeout covers only connecting.
    pub fn new(smtp_url: &SecretString, timeout: Duration) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url.expose_secret())
            .context("LATCHWALK_SMTP_URL is not a valid SMTP URL")?
            .build();
        Ok(Self { transport, timeout })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send_message(&self, message: Message) -> Result<(), DeliveryFailure> {
        match tokio::time::timeout(self.timeout, self.transport.send(message)).await {
            Ok(Ok(_)) => Ok(()),
            Ok(Err(error)) => {
                tracing::warn!("SMTP delivery failed: {error}");
                Err(convert_smtp_error(&error))
            }
            Err(_) => {
                tracing::warn!("SMTP delivery timed out after {:?}", self.timeout);
                Err(DeliveryFailure::new_temporary(
                    "The mail server didn't answer in time.",
                ))
            }
        }
    }
}

fn convert_smtp_error(error: &lettre::transport::smtp::Error) -> DeliveryFailure {
    let (Some(code), Some(reply)) = (error.status(), std::error::Error::source(error)) else {
        return DeliveryFailure::new_temporary("Couldn't connect to the mail server.");
    };
    let reply = reply.to_string().replace(char::is_control, " ");
    DeliveryFailure {
        is_permanent: error.is_permanent(),
        reason: format!("The mail server answered “{code} {reply:.MAX_REPLY_LENGTH$}”."),
    }
}
