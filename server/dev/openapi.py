"""Prints the OpenAPI document: `python -m dev.openapi > openapi.json`."""

import json

from dev.app import create_development_app, create_development_settings
from dev.databases import DEFAULT_DATABASE_URL

if __name__ == "__main__":
    settings = create_development_settings(DEFAULT_DATABASE_URL, "http://localhost")
    print(json.dumps(create_development_app(settings).openapi(), indent=2))
