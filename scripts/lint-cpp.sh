#!/usr/bin/env bash
# Checks the C++ core with clang-format and clang-tidy.
set -euo pipefail
cd "$(dirname "$0")/../modules/media-engine/cpp"

clang-format --dry-run --Werror ./*/*.h ./*/*.cpp
printf '%s\0' "$PWD"/src/*.cpp "$PWD"/cli/*.cpp |
  xargs -0 -P "$(getconf _NPROCESSORS_ONLN)" -I {} \
    clang-tidy --quiet {} -- -std=c++17 -I"$PWD/include" -I"$PWD/src"
