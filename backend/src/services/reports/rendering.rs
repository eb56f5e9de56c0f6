//! Renders the report model for print and for mail.

use std::collections::HashMap;
use std::path::PathBuf;

use anyhow::Context;
use askama::Template;
use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use uuid::Uuid;

use super::csv_export::write_csv;
use super::header::{Header, build_header};
use super::model::load_report;
use super::sections::{Section, Tone, build_sections};
use super::thumbnails::{ThumbnailBudget, describe_missing_photos, rank_photos, read_thumbnails};
use super::time_format::TimeFormatter;
use super::unit_table::{UnitTable, build_unit_tables};
use crate::error::ApiResult;
use crate::models::{PrintableReport, Report};
use crate::services::access::FacilityAccess;
use crate::state::AppState;

/// A phone must download the document within the API timeout and hold it in one web view.
const PRINT_BUDGET: ThumbnailBudget = ThumbnailBudget {
    byte_count: 3_000_000,
    photo_count: 200,
};
/// The CSV and thumbnails together. Base64 makes this 6.9 MB, which keeps a message under 10 MB.
const MAIL_ATTACHMENT_BYTE_COUNT: usize = 5_000_000;
const MAIL_PHOTO_COUNT: usize = 60;
/// Gmail clips HTML above 102 KB, counted after the transfer encoding has enlarged it.
const MAIL_HTML_BYTE_COUNT: usize = 85_000;
/// More entries of one section than this never fit `MAIL_HTML_BYTE_COUNT`.
const MAIL_ENTRY_LIMIT: usize = 300;

pub struct RenderInput {
    report: Report,
    times: TimeFormatter,
    media_directory: PathBuf,
}

pub struct ReportMail {
    pub subject: String,
    pub html: String,
    pub text: String,
    /// JPEG bytes by the Content-ID that `html` refers to.
    pub images: Vec<(String, Vec<u8>)>,
    pub csv_file_name: String,
    pub csv: Vec<u8>,
}

#[derive(Template)]
#[template(path = "report.html", whitespace = "suppress")]
struct HtmlReport<'a> {
    header: &'a Header,
    has_issues: bool,
    notices: &'a [String],
    sections: &'a [Section<'a>],
    /// The number of entries shown of each section.
    entry_limit: usize,
    image_urls: HashMap<Uuid, String>,
    /// `None` in mail, which attaches the CSV instead.
    unit_tables: Option<Vec<UnitTable<'a>>>,
}

#[derive(Template)]
#[template(path = "report.txt")]
struct TextReport<'a> {
    report: &'a HtmlReport<'a>,
}

/// Loads the report and calls `render` on a blocking thread, since it reads files.
pub async fn render_report<Output: Send + 'static>(
    state: &AppState,
    access: &FacilityAccess,
    walk_id: Uuid,
    render: fn(&RenderInput) -> anyhow::Result<Output>,
) -> ApiResult<Output> {
    let report = load_report(&state.pool, access, walk_id).await?;
    let started_at = report
        .completed_walk
        .walk
        .started_at
        .with_timezone(&access.timezone);
    let input = RenderInput {
        report,
        times: TimeFormatter { started_at },
        media_directory: state.config.media_directory.clone(),
    };
    let task = tokio::task::spawn_blocking(move || render(&input));
    Ok(task.await.context("joining the render task")??)
}

pub fn render_print(input: &RenderInput) -> anyhow::Result<PrintableReport> {
    let completed_walk = &input.report.completed_walk;
    let header = build_header(&input.report, input.times);
    let sections = build_sections(&input.report, input.times);
    let photos = rank_photos(&sections, usize::MAX);
    let thumbnails = read_thumbnails(&input.media_directory, &photos, PRINT_BUDGET);
    let document = HtmlReport {
        header: &header,
        has_issues: completed_walk.counts.issue_count > 0,
        notices: &describe_missing_photos(&completed_walk.units, thumbnails.len()),
        sections: &sections,
        entry_limit: usize::MAX,
        image_urls: thumbnails
            .iter()
            .map(|(id, bytes)| (*id, build_data_url(bytes)))
            .collect(),
        unit_tables: Some(build_unit_tables(&completed_walk.units, input.times)),
    };
    Ok(PrintableReport {
        file_name: format!("{}.pdf", header.file_stem),
        html: document.render()?,
    })
}

pub fn render_mail(input: &RenderInput) -> anyhow::Result<ReportMail> {
    let completed_walk = &input.report.completed_walk;
    let header = build_header(&input.report, input.times);
    let sections = build_sections(&input.report, input.times);
    let csv = write_csv(completed_walk, input.times)?;
    let budget = ThumbnailBudget {
        byte_count: MAIL_ATTACHMENT_BYTE_COUNT.saturating_sub(csv.len()),
        photo_count: MAIL_PHOTO_COUNT,
    };
    let mut entry_limit = MAIL_ENTRY_LIMIT;
    loop {
        let photos = rank_photos(&sections, entry_limit);
        let thumbnails = read_thumbnails(&input.media_directory, &photos, budget);
        let document = HtmlReport {
            header: &header,
            has_issues: completed_walk.counts.issue_count > 0,
            notices: &describe_missing_photos(&completed_walk.units, thumbnails.len()),
            sections: &sections,
            entry_limit,
            image_urls: thumbnails
                .keys()
                .map(|id| (*id, format!("cid:{}", build_content_id(*id))))
                .collect(),
            unit_tables: None,
        };
        let html = document.render()?;
        if html.len() <= MAIL_HTML_BYTE_COUNT || entry_limit == 0 {
            return Ok(ReportMail {
                subject: header.subject.clone(),
                html,
                text: TextReport { report: &document }.render()?,
                images: thumbnails
                    .into_iter()
                    .map(|(id, bytes)| (build_content_id(id), bytes))
                    .collect(),
                csv_file_name: format!("{}.csv", header.file_stem),
                csv,
            });
        }
        entry_limit = entry_limit * 4 / 5;
    }
}

fn build_data_url(jpeg: &[u8]) -> String {
    format!("data:image/jpeg;base64,{}", BASE64_STANDARD.encode(jpeg))
}

fn build_content_id(photo_id: Uuid) -> String {
    format!("{}@latchwalk", photo_id.simple())
}
