"""Likes and passes, synchronised between a user's devices."""
