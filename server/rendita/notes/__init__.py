"""The user's private note on a property."""
