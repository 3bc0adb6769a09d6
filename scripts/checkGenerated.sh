#!/usr/bin/env bash
# Fails if generating from the OpenAPI file changes any generated file.
set -euo pipefail

print_checksums() {
  find api/generated server -name '*.gen.*' -exec cksum {} + | sort
}

previous_checksums=$(print_checksums)
npm run --silent generate
if [[ $(print_checksums) != "$previous_checksums" ]]; then
  echo 'Generated code was out of date with server/api/openapi.yaml. It is now regenerated: commit it.' >&2
  exit 1
fi
