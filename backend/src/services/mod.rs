//! The product's rules and their SQL.

pub mod access;
pub mod audit;
pub mod auth;
pub mod changes;
pub mod dates;
pub mod delinquency;
pub mod facilities;
pub mod facility_transaction;
pub mod fms_import;
pub mod history;
pub mod live;
pub mod photos;
pub mod rate_limit;
pub mod replay;
pub mod report_mail;
pub mod reports;
pub mod text;
pub mod units;
pub mod unnest;
