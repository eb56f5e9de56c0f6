//! Photo files. Their rows are created and deleted by outbox items, in `services::replay`.

mod conversion;
mod download;
mod storage;
mod upload;

pub use conversion::IMAGE_PERMIT_COUNT;
pub use download::read_photo;
pub use storage::{get_image_path, get_thumbnail_path, remove_files};
pub use upload::{MAX_FILE_SIZE, receive_file, store_photo};
