#!/usr/bin/env bash
# Parses Swift files and lints Kotlin files without the phone SDKs. It finds syntax and style errors, not
# type errors.
#
# Usage: scripts/check-native-syntax.sh [FILES]    (default: every tracked .swift, .kt and .kts file)
# SWIFT_FRONTEND and KTLINT override the commands taken from PATH.
set -euo pipefail

swift_frontend=${SWIFT_FRONTEND:-swift-frontend}
ktlint=${KTLINT:-ktlint}

require_command() {
  if ! command -v "$1" >/dev/null; then
    echo "Command '$1' not found: add it to PATH or set $2." >&2
    exit 2
  fi
}

paths=("$@")
if (($# == 0)); then
  cd "$(dirname "$0")/.."
  while IFS= read -r -d '' path; do paths+=("$path"); done < <(git ls-files -z '*.swift' '*.kt' '*.kts')
fi

swift_paths=()
kotlin_paths=()
for path in ${paths[@]+"${paths[@]}"}; do
  if [[ ! -f $path ]]; then
    echo "File '$path' does not exist." >&2
    exit 2
  fi
  case $path in
    *.swift) swift_paths+=("$path") ;;
    *.kt | *.kts) kotlin_paths+=("$path") ;;
    *)
      echo "File '$path' is neither Swift nor Kotlin." >&2
      exit 2
      ;;
  esac
done

exit_code=0
if ((${#swift_paths[@]} > 0)); then
  require_command "$swift_frontend" SWIFT_FRONTEND
  # One file per run: the compiler rejects two inputs with the same base name.
  for path in "${swift_paths[@]}"; do
    "$swift_frontend" -frontend -parse "$path" || exit_code=1
  done
fi
if ((${#kotlin_paths[@]} > 0)); then
  require_command "$ktlint" KTLINT
  "$ktlint" --relative "${kotlin_paths[@]}" || exit_code=1
fi

echo "Checked ${#swift_paths[@]} Swift and ${#kotlin_paths[@]} Kotlin files."
exit "$exit_code"
