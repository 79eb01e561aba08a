"""Uploads of agencies' Poliris feeds."""
