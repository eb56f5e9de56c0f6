//! The command line of the server.

fn main() -> anyhow::Result<()> {
    println!(
        "{}",
        latchwalk_server::routes::build_openapi().to_pretty_json()?
    );
    Ok(())
}
