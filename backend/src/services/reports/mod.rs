//! The report of a completed walk, as JSON, HTML and CSV.
