//! Report settings and the mail queue.
