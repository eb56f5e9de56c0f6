use std::process::{Command, Output};

use rstest::rstest;
use tempfile::TempDir;

const EXAMPLE_FILE: &str = include_str!("../../../latchwalk.example.toml");
const SECRET: &str = "secret-value-0123456789-0123456789";

/// Runs the binary with a valid environment, changed by `variables`. Its database is unreachable.
fn run_command(command: &str, file_text: &str, variables: &[(&str, &str)]) -> Output {
    let directory = TempDir::new().unwrap();
    std::fs::write(directory.path().join("latchwalk.toml"), file_text).unwrap();
    Command::new(env!("CARGO_BIN_EXE_latchwalk-server"))
        .arg(command)
        .current_dir(&directory)
        .env_clear()
        .env(
            "DATABASE_URL",
            format!(
                "postgres://user:{SECRET}@localhost/db?host={}",
                directory.path().display()
            ),
        )
        .env(
            "LATCHWALK_SMTP_URL",
            format!("smtps://user:{SECRET}@localhost"),
        )
        .envs([
            ("LATCHWALK_CONFIG", "latchwalk.toml"),
            ("LATCHWALK_MEDIA_DIRECTORY", "media"),
            ("LATCHWALK_SESSION_SECRET", SECRET),
            ("SUMMIT_OIDC_SECRET", SECRET),
            ("SUMMIT_FMS_A_KEY", SECRET),
            ("SUMMIT_FMS_B_PASSWORD", SECRET),
        ])
        .envs(variables.iter().copied())
        .output()
        .unwrap()
}

fn assert_failure(output: Output, expected_message: &str) {
    let message = String::from_utf8(output.stderr).unwrap();
    assert_eq!(output.status.code(), Some(1));
    assert!(message.contains(expected_message), "{message}");
    assert!(!message.contains(SECRET), "{message}");
}

#[test]
fn example_file_is_valid() {
    let output = run_command("check-config", EXAMPLE_FILE, &[]);

    assert!(output.status.success(), "{output:?}");
}

#[rstest]
#[case::windows_line_ends("\n", "\r\n")]
#[case::byte_order_mark("# Latchwalk server", "\u{feff}#")]
#[case::no_break_space("Summit Storage", "Summit\u{a0}Storage ")]
#[case::typed_domain(r#"["example.com"]"#, r#"[" @Example.com"]"#)]
#[case::explicit_openid_scope(r#""email","#, r#""openid", "email","#)]
fn equivalent_file_gives_the_same_settings(#[case] original: &str, #[case] replacement: &str) {
    let file_text = EXAMPLE_FILE.replace(original, replacement);
    assert_ne!(file_text, EXAMPLE_FILE);

    let output = run_command("check-config", &file_text, &[]);

    assert_eq!(output, run_command("check-config", EXAMPLE_FILE, &[]));
}

#[test]
fn summary_has_no_secret() {
    let output = run_command("check-config", EXAMPLE_FILE, &[]);

    let summary = String::from_utf8(output.stdout).unwrap();
    assert!(summary.contains("Summit Storage"), "{summary}");
    assert!(!summary.contains(SECRET), "{summary}");
}

#[test]
fn openapi_needs_no_configuration() {
    let mut command = Command::new(env!("CARGO_BIN_EXE_latchwalk-server"));

    let output = command.arg("openapi").env_clear().output().unwrap();

    assert!(output.status.success(), "{output:?}");
}

#[rstest]
fn required_variable_has_no_default(
    #[values(
        "DATABASE_URL",
        "LATCHWALK_MEDIA_DIRECTORY",
        "LATCHWALK_SESSION_SECRET",
        "LATCHWALK_SMTP_URL",
        "SUMMIT_OIDC_SECRET",
        "SUMMIT_FMS_A_KEY"
    )]
    name: &str,
) {
    let output = run_command("check-config", EXAMPLE_FILE, &[(name, "")]);

    assert_failure(output, &format!("{name} is not set; set it to"));
}

#[rstest]
#[case("DATABASE_URL", "mysql://localhost/latchwalk")]
#[case("LATCHWALK_CONFIG", "missing.toml")]
#[case("LATCHWALK_DATABASE_POOL_SIZE", "1")]
#[case("LATCHWALK_DATABASE_POOL_SIZE", "many")]
#[case("LATCHWALK_LISTEN_ADDRESS", "8080")]
#[case("LATCHWALK_SESSION_SECRET", "short")]
#[case("LATCHWALK_SMTP_URL", "mail.example.com")]
fn invalid_variable_is_named(#[case] name: &str, #[case] value: &str) {
    let output = run_command("check-config", EXAMPLE_FILE, &[(name, value)]);

    assert_failure(output, name);
}

#[test]
fn plain_text_smtp_to_a_remote_host_is_refused() {
    let url = format!("smtp://user:{SECRET}@mail.example.com");

    let output = run_command(
        "check-config",
        EXAMPLE_FILE,
        &[("LATCHWALK_SMTP_URL", &url)],
    );

    assert_failure(output, "?tls=required");
}

#[rstest]
#[case::starttls("smtp://mail.example.com?tls=required")]
#[case::explicit_opt_out("smtp://mail.example.com?tls=opportunistic")]
#[case::loopback_ipv4("smtp://127.0.0.1:25")]
#[case::loopback_ipv6("smtp://[::1]:25")]
fn smtp_url_is_accepted(#[case] url: &str) {
    let output = run_command("check-config", EXAMPLE_FILE, &[("LATCHWALK_SMTP_URL", url)]);

    assert!(output.status.success(), "{output:?}");
}

#[rstest]
#[case::misspelled_key("sso_enabled", "sso_enabeld", "unknown field `sso_enabeld`")]
#[case::misspelled_item_key("required", "requird", "unknown field `requird`")]
#[case::url_without_scheme("https://latchwalk.", "latchwalk.", "public_url")]
#[case::no_redirect_url(r#"["latchwalk://sign-in"]"#, "[]", "app_redirect_urls is empty")]
#[case::sender("<reports@example.com>", "reports", "mail_from is")]
#[case::plain_text_issuer("https://login", "http://login", "oidc.issuer is")]
#[case::plain_text_fms("https://fms-a", "http://fms-a", r#"FMS connection "main": base_url"#)]
#[case::fms_type("fmsA", "fmsC", "expected `fmsA` or `fmsB`")]
#[case::no_fms_username("username =", "# username =", "type fmsB needs a username")]
#[case::poll_interval("seconds = 60", "seconds = 0", "poll_interval_seconds is 0")]
#[case::secret_in_the_file("SUMMIT_OIDC_SECRET", SECRET, "not the secret itself")]
#[case::secret_under_an_unknown_key("_env = \"SUMMIT_OIDC_SECRET", &format!(" = \"{SECRET}"), "line 21: unknown field `client_secret`")]
#[case::two_domains_in_one_entry(r#"["example.com"]"#, r#"["a.com, b.com"]"#, "email_domains has")]
#[case::id_with_a_space(r#""summit""#, r#""summit ""#, r#"id is "summit ""#)]
#[case::capitalized_id(r#""summit""#, r#""Summit""#, r#"id is "Summit""#)]
#[case::duplicate_connection("acquired-sites", "main", r#"id "main" occurs twice"#)]
#[case::duplicate_template("move-out", "lock-check", r#"id "lock-check" occurs twice"#)]
#[case::duplicate_item(r#""latch""#, r#""lock""#, r#"checklist template "lock-check""#)]
#[case::blank_label("Swept and dry", " ", r#"checklist template "vacant-unit""#)]
fn invalid_file_setting_is_named(
    #[case] original: &str,
    #[case] replacement: &str,
    #[case] expected_message: &str,
) {
    let file_text = EXAMPLE_FILE.replacen(original, replacement, 1);

    let output = run_command("check-config", &file_text, &[]);

    assert_failure(output, expected_message);
}

#[test]
fn email_domain_belongs_to_one_organization() {
    let organization = &EXAMPLE_FILE[EXAMPLE_FILE.find("[[organizations]]").unwrap()..];
    let file_text = EXAMPLE_FILE.to_owned() + &organization.replace("summit", "valley");

    let output = run_command("check-config", &file_text, &[]);

    assert_failure(output, r#"email_domains entry "example.com" occurs twice"#);
}

#[test]
fn serve_names_an_unreachable_database() {
    let output = run_command("serve", EXAMPLE_FILE, &[]);

    assert_failure(output, "cannot connect to DATABASE_URL");
}

#[test]
fn serve_names_an_unusable_media_directory() {
    let variable = ("LATCHWALK_MEDIA_DIRECTORY", "latchwalk.toml");

    let output = run_command("serve", EXAMPLE_FILE, &[variable]);

    assert_failure(output, "LATCHWALK_MEDIA_DIRECTORY");
}
