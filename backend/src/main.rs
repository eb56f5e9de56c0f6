//! The command line of the server.

use std::io::IsTerminal;
use std::path::PathBuf;
use std::process::ExitCode;

use anyhow::Context;
use clap::{Parser, Subcommand};
use latchwalk_server::config::Config;
use latchwalk_server::{routes, server};
use tracing_subscriber::EnvFilter;

/// glibc keeps freed image buffers in the arena of every thread that converted a photo, which
/// nearly doubles the peak memory of concurrent uploads.
#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

const DEFAULT_LOG_FILTER: &str = "info,sqlx=warn";

#[derive(Parser)]
#[command(version, about)]
struct Arguments {
    /// Path of the TOML configuration file
    #[arg(long, env = "LATCHWALK_CONFIG", global = true, value_name = "PATH")]
    config: Option<PathBuf>,
    #[command(subcommand)]
    command: Option<Command>,
}

#[derive(Subcommand)]
enum Command {
    /// Migrate the database, then serve the API and run the jobs (default)
    Serve,
    /// Validate the configuration and print it without its secrets
    CheckConfig,
    /// Print the OpenAPI document
    Openapi,
}

#[tokio::main]
async fn main() -> ExitCode {
    match run_command(Arguments::parse()).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_command(arguments: Arguments) -> anyhow::Result<()> {
    match arguments.command.unwrap_or(Command::Serve) {
        Command::Serve => {
            initialize_logging()?;
            server::run_server(load_config(arguments.config)?).await?;
        }
        Command::CheckConfig => print!("{}", load_config(arguments.config)?),
        Command::Openapi => println!("{}", routes::build_openapi().to_pretty_json()?),
    }
    Ok(())
}

fn load_config(path: Option<PathBuf>) -> anyhow::Result<Config> {
    Config::load(&path.context(
        "LATCHWALK_CONFIG is not set; set it or --config to the path of the TOML file, \
         for which latchwalk.example.toml is a template",
    )?)
}

fn initialize_logging() -> anyhow::Result<()> {
    let directives = std::env::var("RUST_LOG").unwrap_or_else(|_| DEFAULT_LOG_FILTER.into());
    let filter = EnvFilter::try_new(&directives)
        .with_context(|| format!("RUST_LOG is {directives:?}; expected a filter such as info"))?;
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_writer(std::io::stderr)
        .with_ansi(std::io::stderr().is_terminal())
        .init();
    Ok(())
}
