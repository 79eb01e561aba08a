"""The user's search area and filters."""
