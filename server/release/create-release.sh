#!/usr/bin/env bash
# Copies the built server into a new directory, with only its production packages.
set -euo pipefail
output_directory=$(cd "${INIT_CWD:-.}" && mkdir "${1:?Usage: release:create OUTPUT_DIRECTORY}" && cd "$1" && pwd)
cd "$(dirname "$0")/.."
cp -R dist migrations data package.json package-lock.json .npmrc "$output_directory"

cd "$output_directory"
start_command=$(node --print "require('./package.json').scripts.start")
npm pkg delete scripts
npm pkg set scripts.start="$start_command" \
  scripts.catalog:import='node dist/cli/import-catalog.js' \
  scripts.role:set='node dist/cli/set-role.js'
npm ci --omit=dev --prefer-offline --no-audit --no-fund
