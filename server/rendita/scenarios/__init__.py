"""The user's own figures for a property."""
