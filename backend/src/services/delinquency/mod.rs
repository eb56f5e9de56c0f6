//! Overlocks and follow-ups, confirmed by the FMS.
