//! Validates an uploaded image and encodes it again: upright, never enlarged, without metadata.

use std::fs::File;
use std::io::{BufReader, Read, Seek};
use std::sync::Arc;

use anyhow::Context;
use image::codecs::jpeg::{JpegDecoder, JpegEncoder};
use image::metadata::Orientation;
use image::{DynamicImage, ImageDecoder, ImageError, ImageFormat};
use tokio::sync::Semaphore;

use crate::error::{ApiError, ApiResult};
use crate::models::ErrorCode;

/// The number of images that are decoded at the same time.
pub const IMAGE_PERMIT_COUNT: usize = 2;
const MAX_PIXEL_COUNT: u64 = 50_000_000;
/// A larger image takes every permit, because it needs three bytes of memory per pixel.
const MAX_CONCURRENT_PIXEL_COUNT: u64 = 16_000_000;
const IMAGE_LONG_EDGE: u32 = 2_048;
const IMAGE_QUALITY: u8 = 82;
const THUMBNAIL_LONG_EDGE: u32 = 400;
const THUMBNAIL_QUALITY: u8 = 70;

pub struct ConvertedPhoto {
    pub width: u32,
    pub height: u32,
    pub image: Vec<u8>,
    pub thumbnail: Vec<u8>,
}

/// A file whose header is valid.
struct SourceImage {
    file: File,
    pixel_count: u64,
    orientation: Orientation,
}

pub async fn convert_photo(semaphore: &Arc<Semaphore>, file: File) -> ApiResult<ConvertedPhoto> {
    let source = run_with_permits(semaphore, 1, || read_header(file)).await?;
    let permit_count = if source.pixel_count > MAX_CONCURRENT_PIXEL_COUNT {
        IMAGE_PERMIT_COUNT as u32
    } else {
        1
    };
    run_with_permits(semaphore, permit_count, || convert_image(source)).await
}

/// The blocking task owns the permits, because it continues when its request is canceled.
async fn run_with_permits<Output: Send + 'static>(
    semaphore: &Arc<Semaphore>,
    permit_count: u32,
    operation: impl FnOnce() -> ApiResult<Output> + Send + 'static,
) -> ApiResult<Output> {
    let permits = Arc::clone(semaphore)
        .acquire_many_owned(permit_count)
        .await
        .context("acquiring image permits")?;
    tokio::task::spawn_blocking(move || {
        let _permits = permits;
        let result = operation();
        // mimalloc otherwise keeps the freed pixels resident for four seconds, beside the next image.
        mimalloc::collect(true);
        result
    })
    .await
    .context("converting the image")?
}

fn read_header(mut file: File) -> ApiResult<SourceImage> {
    file.rewind().context("rewinding the upload")?;
    let mut decoder = JpegDecoder::new(BufReader::new(&file)).map_err(convert_decoding_error)?;
    let (width, height) = decoder.dimensions();
    let pixel_count = u64::from(width) * u64::from(height);
    if pixel_count > MAX_PIXEL_COUNT {
        return Err(ApiError::new(
            ErrorCode::ImageTooLarge,
            format!("file has {width}x{height} pixels; the limit is {MAX_PIXEL_COUNT} pixels"),
        ));
    }
    let orientation = decoder.orientation().map_err(convert_decoding_error)?;
    Ok(SourceImage {
        file,
        pixel_count,
        orientation,
    })
}

fn convert_image(source: SourceImage) -> ApiResult<ConvertedPhoto> {
    // Rotation copies the pixels, so it follows the downscale.
    let mut image = downscale_image(decode_image(source.file)?, IMAGE_LONG_EDGE);
    image.apply_orientation(source.orientation);
    Ok(ConvertedPhoto {
        width: image.width(),
        height: image.height(),
        image: encode_jpeg(&image, IMAGE_QUALITY)?,
        thumbnail: encode_jpeg(
            &downscale_image(image, THUMBNAIL_LONG_EDGE),
            THUMBNAIL_QUALITY,
        )?,
    })
}

fn decode_image(mut file: File) -> ApiResult<DynamicImage> {
    let mut bytes = Vec::new();
    file.rewind()
        .and_then(|()| file.read_to_end(&mut bytes))
        .context("reading the upload")?;
    image::load_from_memory_with_format(&bytes, ImageFormat::Jpeg).map_err(convert_decoding_error)
}

fn downscale_image(image: DynamicImage, long_edge: u32) -> DynamicImage {
    if image.width().max(image.height()) <= long_edge {
        return image;
    }
    // Unlike `resize`, this needs no floating-point copy of the image.
    image.thumbnail(long_edge, long_edge)
}

fn encode_jpeg(image: &DynamicImage, quality: u8) -> anyhow::Result<Vec<u8>> {
    let mut bytes = Vec::new();
    image
        .write_with_encoder(JpegEncoder::new_with_quality(&mut bytes, quality))
        .context("encoding the JPEG")?;
    Ok(bytes)
}

fn convert_decoding_error(error: ImageError) -> ApiError {
    match error {
        ImageError::IoError(error) => anyhow::Error::new(error)
            .context("reading the upload")
            .into(),
        error => ApiError::new(
            ErrorCode::InvalidImage,
            format!("file is not a valid JPEG image: {error}"),
        ),
    }
}
