//! The `[[organizations.checklist_templates]]` tables.

use anyhow::Context;
use serde::Deserialize;

use super::validation::{normalize_whitespace, require_unique};
use crate::models::{ChecklistItem, ChecklistTemplate};
use crate::services::replay::validate_checklist;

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
    tables.into_iter().map(resolve_checklist).collect()
}

fn resolve_checklist(table: ChecklistTable) -> anyhow::Result<ChecklistTemplate> {
    let items = table.items.into_iter().map(|item| ChecklistItem {
        id: item.id,
        label: normalize_whitespace(&item.label),
        required: item.required,
    });
    let template = ChecklistTemplate {
        id: table.id,
        name: normalize_whitespace(&table.name),
        items: items.collect(),
    };
    validate_checklist(&template.id, &template.name, &template.items)
        .with_context(|| format!("checklist template {:?}", template.id))?;
    Ok(template)
}
