"""SQLAlchemy models, one module for each group of tables."""
