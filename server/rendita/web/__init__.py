"""HTTP concerns that every feature shares."""
