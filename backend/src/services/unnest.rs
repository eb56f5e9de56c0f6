//! Support for statements that write many rows.

/// Builds one array parameter of an `UNNEST` statement.
pub fn collect_column<'a, Row, Value>(
    rows: &'a [Row],
    get_value: impl Fn(&'a Row) -> Value,
) -> Vec<Value> {
    rows.iter().map(get_value).collect()
}
