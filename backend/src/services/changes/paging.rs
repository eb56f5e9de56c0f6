//! Merges the ordered rows of several tables into one page.

use serde::{Deserialize, Serialize};
use uuid::Uuid;

const PAGE_SIZE: usize = 1_000;
/// The `LIMIT` of each table's query; the extra row shows whether another page follows.
pub const ROW_LIMIT: i64 = PAGE_SIZE as i64 + 1;

/// The sort key of the feed. The default precedes every row.
#[derive(Clone, Copy, Default, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize)]
pub struct RowKey {
    pub version: i64,
    pub id: Uuid,
}

/// The records of one table with their keys, in key order.
pub struct Rows<Record> {
    pub keys: Vec<RowKey>,
    records: Vec<Record>,
}

impl<Record> Rows<Record> {
    pub fn new() -> Self {
        Self {
            keys: Vec::new(),
            records: Vec::new(),
        }
    }

    pub fn push(&mut self, version: i64, id: Uuid, record: Record) {
        self.keys.push(RowKey { version, id });
        self.records.push(record);
    }
}

pub struct PageBoundary {
    /// `None` when every remaining row fits in the page.
    pub last_key: Option<RowKey>,
}

impl PageBoundary {
    pub fn find(keys_by_table: &[&[RowKey]]) -> Self {
        let mut keys = keys_by_table.concat();
        keys.sort_unstable();
        Self {
            last_key: (keys.len() > PAGE_SIZE).then(|| keys[PAGE_SIZE - 1]),
        }
    }

    pub fn take_records<Record>(&self, mut rows: Rows<Record>) -> Vec<Record> {
        if let Some(last_key) = self.last_key {
            let row_count = rows.keys.partition_point(|&key| key <= last_key);
            rows.records.truncate(row_count);
        }
        rows.records
    }
}
