"""Change notifications, carried between processes by PostgreSQL LISTEN/NOTIFY."""
