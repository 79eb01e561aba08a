"""Rule-based extraction of facts from French listing text."""
