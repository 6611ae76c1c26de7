#!/usr/bin/env bash
# Builds and runs the C++ tests under the address and undefined-behavior sanitizers.
set -euo pipefail
cd "$(dirname "$0")/.."

job_count=$(getconf _NPROCESSORS_ONLN)
cmake -S modules/media-engine/cpp -B build/native-test -DMEDIA_CORE_TESTS=ON
cmake --build build/native-test --target media_core_test --parallel "$job_count"
ctest --test-dir build/native-test --parallel "$job_count" --output-on-failure --no-tests=error
