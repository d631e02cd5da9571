"""Development tooling for the server: settings, an SMTP sink, an in-memory server and demo data."""
