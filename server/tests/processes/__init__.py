"""Tests against real server processes, with real commits."""
