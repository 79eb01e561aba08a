"""Market statistics and comparable sales."""
