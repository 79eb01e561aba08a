"""The Corsican municipalities bundled with the server."""
