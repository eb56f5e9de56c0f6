use latchwalk_server::models::ChangesPage;
use reqwest::multipart::{Form, Part};
use reqwest::{Method, RequestBuilder, Response, StatusCode};
use serde_json::{Value, json};
use uuid::Uuid;

use super::Device;
use crate::support::{JsonResponse, send_request};

impl Device {
    /// `items_json` is text, so that a test can send what `Value` cannot hold.
    pub fn build_replay_request(&self, items_json: &str) -> RequestBuilder {
        let facility_id = self.facility.id;
        self.app
            .build_request(&self.user, Method::POST, "/outbox/replay")
            .header("content-type", "application/json")
            .body(format!(
                r#"{{"facilityId":"{facility_id}","items":{items_json}}}"#
            ))
    }

    pub async fn send_items(&self, items: impl AsRef<[Value]>) -> JsonResponse {
        send_request(self.build_replay_request(&json!(items.as_ref()).to_string())).await
    }

    pub async fn replay_items(&self, items: impl AsRef<[Value]>) -> Vec<String> {
        self.replay_json(&json!(items.as_ref()).to_string()).await
    }

    /// Returns the error code of each rejected item, and the status of each other item.
    pub async fn replay_json(&self, items_json: &str) -> Vec<String> {
        let response = send_request(self.build_replay_request(items_json)).await;
        assert_eq!(response.status, StatusCode::OK, "{}", response.body);
        let results = response.body["results"].as_array().unwrap();
        results
            .iter()
            .map(|result| match result["status"].as_str().unwrap() {
                "rejected" => result["error"]["code"].as_str().unwrap().into(),
                status => status.into(),
            })
            .collect()
    }

    /// Replays `items`, and asserts that each is applied.
    pub async fn apply_items(&self, items: impl AsRef<[Value]>) {
        let expected = vec!["applied"; items.as_ref().len()];
        assert_eq!(self.replay_items(items).await, expected);
    }

    pub async fn pull_first_page(&self) -> ChangesPage {
        self.pull_page("").await
    }

    pub async fn pull_page(&self, cursor: &str) -> ChangesPage {
        let path = format!("/facilities/{}/changes?cursor={cursor}", self.facility.id);
        let response = self.app.get_json(&self.user, &path).await;
        assert_eq!(response.status, StatusCode::OK, "{}", response.body);
        serde_json::from_value(response.body).unwrap()
    }

    pub fn build_upload_request(&self, photo_id: Uuid, file: Part) -> RequestBuilder {
        let form = Form::new()
            .text("photoId", photo_id.to_string())
            .part("file", file.file_name("photo.jpg"));
        self.app
            .build_request(&self.user, Method::POST, "/photos")
            .multipart(form)
    }

    pub async fn upload_photo(&self, photo_id: Uuid, bytes: Vec<u8>) -> JsonResponse {
        send_request(self.build_upload_request(photo_id, Part::bytes(bytes))).await
    }

    pub async fn get_photo(&self, photo_id: Uuid, size: &str) -> Response {
        let path = format!("/photos/{photo_id}.jpg?size={size}");
        let request = self.app.build_request(&self.user, Method::GET, &path);
        request.send().await.unwrap()
    }

    pub async fn download_photo(&self, photo_id: Uuid, size: &str) -> Vec<u8> {
        let response = self.get_photo(photo_id, size).await;
        assert_eq!(response.status(), StatusCode::OK);
        response.bytes().await.unwrap().into()
    }
}
