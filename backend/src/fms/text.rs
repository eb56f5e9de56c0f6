//! Fits text from an FMS to our limits.

const MAX_LABEL_LENGTH: usize = 200;

/// Also removes U+0000, which PostgreSQL cannot store.
pub fn sanitize_text(text: &str, max_length: usize) -> String {
    text.trim()
        .chars()
        .filter(|&character| character != '\0')
        .take(max_length)
        .collect()
}

/// For the name of a facility or group, and the number or size of a unit.
pub fn sanitize_label(label: &str) -> String {
    sanitize_text(label, MAX_LABEL_LENGTH)
}
