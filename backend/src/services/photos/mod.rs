//! Photo files.

pub const IMAGE_PERMIT_COUNT: usize = 2;
