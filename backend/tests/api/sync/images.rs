//! Builds and decodes JPEG files.

use image::{ColorType, GrayImage, ImageFormat};

const START_MARKER_LENGTH: usize = 2;
const EXIF_MARKER: u8 = 0xE1;
const COMMENT_MARKER: u8 = 0xFE;
const FRAME_MARKER: u8 = 0xC0;

/// Builds an image whose top half is white and whose bottom half is black.
pub fn build_jpeg(width: u32, height: u32) -> Vec<u8> {
    let half_length = (width * height / 2) as usize;
    let pixels = [vec![u8::MAX; half_length], vec![0; half_length]].concat();
    // The in-memory encoder is generic, so it would be compiled without optimization here.
    let file = tempfile::NamedTempFile::new().unwrap();
    image::save_buffer_with_format(
        &file,
        &pixels,
        width,
        height,
        ColorType::L8,
        ImageFormat::Jpeg,
    )
    .unwrap();
    std::fs::read(&file).unwrap()
}

pub fn decode_jpeg(bytes: &[u8]) -> GrayImage {
    image::load_from_memory(bytes).unwrap().into_luma8()
}

fn insert_segment(jpeg: &[u8], marker: u8, content: &[u8]) -> Vec<u8> {
    let (start, rest) = jpeg.split_at(START_MARKER_LENGTH);
    let length = u16::try_from(content.len() + 2).unwrap().to_be_bytes();
    [start, &[0xFF, marker], &length, content, rest].concat()
}

/// Adds Exif data with `orientation` and a GPS tag.
pub fn add_exif(jpeg: &[u8], orientation: u8) -> Vec<u8> {
    let header = b"Exif\0\0MM\0\x2A\0\0\0\x08".as_slice();
    let orientation_entry = [0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0];
    let gps_pointer_entry = [0x88, 0x25, 0, 4, 0, 0, 0, 1, 0, 0, 0, 38];
    let latitude_entry = [0, 1, 0, 2, 0, 0, 0, 2, b'N', 0, 0, 0];
    let main_directory = [&[0, 2][..], &orientation_entry, &gps_pointer_entry, &[0; 4]].concat();
    let gps_directory = [&[0, 1][..], &latitude_entry, &[0; 4]].concat();
    insert_segment(
        jpeg,
        EXIF_MARKER,
        &[header, &main_directory, &gps_directory].concat(),
    )
}

/// Adds comment segments until the file has at least `byte_count` bytes.
pub fn pad_jpeg(mut jpeg: Vec<u8>, byte_count: usize) -> Vec<u8> {
    while jpeg.len() < byte_count {
        jpeg = insert_segment(&jpeg, COMMENT_MARKER, &[b' '; 60_000]);
    }
    jpeg
}

/// Changes the dimensions that the header declares, without adding pixels.
pub fn set_declared_size(mut jpeg: Vec<u8>, width: u16, height: u16) -> Vec<u8> {
    let frame_offset = jpeg
        .windows(2)
        .position(|bytes| bytes == [0xFF, FRAME_MARKER])
        .unwrap();
    let dimensions = [height.to_be_bytes(), width.to_be_bytes()].concat();
    jpeg[frame_offset + 5..frame_offset + 9].copy_from_slice(&dimensions);
    jpeg
}
