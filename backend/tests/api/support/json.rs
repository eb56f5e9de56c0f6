use serde_json::Value;

/// Overwrites the fields of `object` that `fields` names.
pub fn merge_fields(mut object: Value, fields: Value) -> Value {
    for (name, value) in fields.as_object().unwrap() {
        object[name] = value.clone();
    }
    object
}

/// Returns the value at the JSON `pointer` of each element of `array`.
pub fn select_values(array: &Value, pointer: &str) -> Value {
    let elements = array.as_array().unwrap().iter();
    elements
        .map(|element| element.pointer(pointer).cloned())
        .collect()
}
