use std::sync::Mutex;

use chrono::{DateTime, TimeDelta, Utc};
use latchwalk_server::clock::Clock;

/// A clock that moves only when a test advances it.
pub struct FakeClock(Mutex<DateTime<Utc>>);

impl FakeClock {
    pub fn new() -> Self {
        Self(Mutex::new("2027-01-08T14:00:00Z".parse().unwrap()))
    }

    pub fn advance_by(&self, duration: TimeDelta) {
        *self.0.lock().unwrap() += duration;
    }
}

impl Clock for FakeClock {
    fn now(&self) -> DateTime<Utc> {
        *self.0.lock().unwrap()
    }
}
