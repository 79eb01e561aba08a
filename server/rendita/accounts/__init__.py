"""Registration, sign-in, sessions and account deletion."""
