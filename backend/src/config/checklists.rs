//! The `[[organizations.checklist_templates]]` tables.

use anyhow::{Context, ensure};
use serde::Deserialize;

use super::validation::{require_id, require_text, require_unique};
use crate::models::{ChecklistItem, ChecklistTemplate};

const MAX_ITEM_COUNT: usize = 50;
const MAX_LABEL_LENGTH: usize = 120;

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
pub struct ChecklistTable {
    id: String,
    name: String,
    items: Vec<ItemTable>,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct ItemTable {
    id: String,
    label: String,
    #[serde(default)]
    required: bool,
}

pub fn resolve_checklists(tables: Vec<ChecklistTable>) -> anyhow::Result<Vec<ChecklistTemplate>> {
    require_unique(
        "checklist template id",
        tables.iter().map(|table| &table.id),
    )?;
    for table in &tables {
        validate_checklist(table).with_context(|| format!("checklist template {:?}", table.id))?;
    }
    Ok(tables.into_iter().map(convert_checklist).collect())
}

fn validate_checklist(table: &ChecklistTable) -> anyhow::Result<()> {
    require_id(&table.id)?;
    require_text("name", &table.name, MAX_LABEL_LENGTH)?;
    let item_count = table.items.len();
    ensure!(
        (1..=MAX_ITEM_COUNT).contains(&item_count),
        "items has {item_count} entries; expected 1 to {MAX_ITEM_COUNT}"
    );
    for item in &table.items {
        require_id(&item.id)
            .and_then(|()| require_text("label", &item.label, MAX_LABEL_LENGTH))
            .with_context(|| format!("item {:?}", item.id))?;
    }
    require_unique("item id", table.items.iter().map(|item| &item.id))
}

fn convert_checklist(table: ChecklistTable) -> ChecklistTemplate {
    let items = table.items.into_iter().map(|item| ChecklistItem {
        id: item.id,
        label: item.label.trim().into(),
        required: item.required,
    });
    ChecklistTemplate {
        id: table.id,
        name: table.name.trim().into(),
        items: items.collect(),
    }
}
