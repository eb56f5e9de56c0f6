mod claims;
mod claims_refresh;
mod completion;
mod fake_provider;
mod fixture;
mod organizations;
mod provider_faults;
mod start;
