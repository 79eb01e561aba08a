"""The development server and its stand-ins. The release works without this package."""
