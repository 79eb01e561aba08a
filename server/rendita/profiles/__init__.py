"""The user's financing profile."""
