"""The ranked stack of undecided properties in a search area."""
