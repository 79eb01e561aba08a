"""API and ingestion for Rendita, the rental investment finder for Corsica."""
