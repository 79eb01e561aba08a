#!/usr/bin/env bash
# Lints all code, type-checks the source, and fails if a generated file is stale.
set -euo pipefail
cd "$(dirname "$0")/.."

npx eslint --max-warnings 0 .
npx prettier --check .
npx tsc --noEmit
npx tsc --noEmit --project map-page
npm run --silent generate:api -- --check

cd server
.venv/bin/ruff check .
.venv/bin/ruff format --check .
.venv/bin/mypy
.venv/bin/python -m dev.check_migrations
