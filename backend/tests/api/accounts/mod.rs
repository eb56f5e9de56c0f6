//! Sign-in, sessions, and the facilities and units that a session can read.

mod facilities;
mod live;
mod rate_limits;
mod sessions;
mod sign_in;
mod units;
