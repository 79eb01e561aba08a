"""Imports the open data that estimates and market comparisons rest on."""
