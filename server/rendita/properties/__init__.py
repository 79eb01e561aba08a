"""Properties by id."""
