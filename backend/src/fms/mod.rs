//! Connectors for the facility management systems.
