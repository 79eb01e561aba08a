"""One module for each listing source."""
