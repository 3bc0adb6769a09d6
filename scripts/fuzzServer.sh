#!/usr/bin/env bash
# Runs each fuzz test of the server from its seed corpus, for a fixed number of inputs.
# Usage: scripts/fuzzServer.sh [input_count]
set -euo pipefail
cd "$(dirname "$0")/../server"

input_count=${1:-5000}

# go test fuzzes one target of one package at a time.
grep -rEo --include='*_test.go' '^func Fuzz[[:alnum:]_]+' . | while IFS=': ' read -r file_path _ target_name; do
  go test "$(dirname "$file_path")" -run '^$' -fuzz "^$target_name\$" -fuzztime "${input_count}x" -fuzzminimizetime 100x
done
