"""The process that runs the scheduled jobs."""
