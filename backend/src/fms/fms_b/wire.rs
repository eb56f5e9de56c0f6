//! The `Result` elements of fmsB.

use chrono::{DateTime, Datelike, NaiveDate, Utc};
use serde::Deserialize;

use crate::fms::{FmsError, FmsFacility, FmsGroup, FmsResult, FmsUnit, UnitListing};
use crate::models::UnitStatus;

#[derive(Deserialize)]
pub struct SiteList {
    #[serde(default, rename = "Site")]
    pub sites: Vec<Site>,
}

#[derive(Deserialize)]
#[serde(rename_all = "PascalCase")]
pub struct Site {
    site_code: String,
    site_name: String,
    time_zone: String,
    ledger_enabled: bool,
}

impl From<Site> for FmsFacility {
    fn from(site: Site) -> Self {
        Self {
            code: site.site_code,
            name: site.site_name,
            timezone: site.time_zone,
            supports_overlock: false,
            supports_delinquency: site.ledger_enabled,
        }
    }
}

#[derive(Deserialize)]
#[serde(rename_all = "PascalCase")]
pub struct UnitList {
    generated: DateTime<Utc>,
    business_date: NaiveDate,
    unit_count: usize,
    #[serde(default, rename = "Unit")]
    units: Vec<Unit>,
}

impl TryFrom<UnitList> for UnitListing {
    type Error = FmsError;

    fn try_from(list: UnitList) -> FmsResult<Self> {
        if list.units.len() != list.unit_count {
            return Err(FmsError::InvalidResponse(format!(
                "UnitCount is {} but there are {} Unit elements",
                list.unit_count,
                list.units.len()
            )));
        }
        Ok(Self {
            units: list
                .units
                .into_iter()
                .map(|unit| unit.into_fms_unit(list.business_date))
                .collect(),
            is_complete: true,
            as_of: list.generated,
        })
    }
}

#[derive(Deserialize)]
#[serde(rename_all = "PascalCase")]
struct Unit {
    unit_id: String,
    unit_name: String,
    width: f64,
    length: f64,
    area_id: String,
    area_name: String,
    area_order: i32,
    walk_order: Option<i32>,
    rented: bool,
    reserved: bool,
    rentable: bool,
    paid_through: Option<NaiveDate>,
    overlocked: bool,
    modified: DateTime<Utc>,
}

impl Unit {
    fn get_status(&self) -> UnitStatus {
        match self {
            Self { rented: true, .. } => UnitStatus::Occupied,
            Self {
                rentable: false, ..
            } => UnitStatus::Unrentable,
            Self { reserved: true, .. } => UnitStatus::Reserved,
            _ => UnitStatus::Vacant,
        }
    }

    fn count_days_past_due(&self, business_date: NaiveDate) -> i32 {
        // A vacated unit can keep its last tenant's date.
        let Some(paid_through) = self.paid_through.filter(|_| self.rented) else {
            return 0;
        };
        (business_date.num_days_from_ce() - paid_through.num_days_from_ce()).max(0)
    }

    fn into_fms_unit(self, business_date: NaiveDate) -> FmsUnit {
        FmsUnit {
            status: self.get_status(),
            days_past_due: self.count_days_past_due(business_date),
            id: self.unit_id,
            group: FmsGroup {
                id: self.area_id,
                name: self.area_name,
                sort_order: self.area_order,
            },
            number: self.unit_name,
            size: format!("{}x{}", self.width, self.length),
            walk_order: self.walk_order,
            overlocked: self.overlocked,
            deleted: false,
            updated_at: self.modified,
        }
    }
}

#[derive(Deserialize)]
#[serde(rename_all = "PascalCase")]
pub struct NoteCount {
    pub note_count: u32,
}
