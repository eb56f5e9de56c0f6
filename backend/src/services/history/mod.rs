//! Completed walks and their audit trails.
