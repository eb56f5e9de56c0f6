//! Stores what a poll read from the FMS.
