#!/usr/bin/env bash
# Installs the Swift and Kotlin tools on a Debian CI machine: ktlint and kotlinc from conda-forge, and
# the open-source Swift frontend from Debian 13. Sourced by .ci/run; skips a tool that is already on PATH.

# The body is a subshell, so that its options and variables do not leak into the sourcing script.
install_native_checkers() (
  set -euo pipefail
  tools_directory=${NATIVE_CHECKERS_DIRECTORY:-/opt/native-checkers}
  wrapper_directory=${NATIVE_CHECKERS_BIN_DIRECTORY:-/usr/local/bin}

  # Usage: write_wrapper NAME COMMAND...
  write_wrapper() {
    local wrapper_path=$wrapper_directory/$1
    shift
    printf '#!/bin/sh\nexec %s"$@"\n' "$(printf '%q ' "$@")" >"$wrapper_path"
    chmod +x "$wrapper_path"
  }

  # Usage: install_conda_tool PACKAGE EXECUTABLE
  install_conda_tool() {
    local prefix=$tools_directory/$1
    micromamba create --yes --quiet --prefix "$prefix" --channel conda-forge "$1"
    write_wrapper "$2" env "CONDA_PREFIX=$prefix" "JAVA_HOME=$prefix/lib/jvm" "PATH=$prefix/bin:/usr/bin:/bin" "$prefix/bin/$2"
  }

  # Debian 12 has no swiftlang. A private apt state downloads Debian 13's with its libraries, which are
  # unpacked beside it and loaded by their own dynamic linker, so that the system's packages stay as they are.
  install_swift_frontend() {
    local state=$tools_directory/apt root=$tools_directory/swift mirror
    # shellcheck disable=SC2016 # $(REPO_URI) is apt's own format field.
    mirror=$(apt-get indextargets --no-release-info --format '$(REPO_URI) $(RELEASE)' |
      awk -v release="$(. /etc/os-release && echo "$VERSION_CODENAME")" '$2 == release && !found++ { print $1 }')
    mkdir -p "$state"/{lists,cache/archives}/partial "$root"
    : >"$state/status"
    echo "deb [signed-by=/usr/share/keyrings/debian-archive-keyring.gpg] $mirror trixie main" >"$state/sources.list"
    local apt_options=(
      -qq -o "Dir::Etc::SourceList=$state/sources.list" -o Dir::Etc::SourceParts=-
      -o "Dir::State::Lists=$state/lists" -o "Dir::State::Status=$state/status" -o "Dir::Cache=$state/cache"
    )
    apt-get "${apt_options[@]}" update
    apt-get "${apt_options[@]}" install --yes --download-only --no-install-recommends swiftlang
    find "$state/cache/archives" -name '*.deb' -print0 | xargs -0 -I{} dpkg-deb -x {} "$root"
    rm -r "$state"

    local libraries=$root/usr/lib/$(uname -m)-linux-gnu
    write_wrapper swift-frontend "$libraries"/ld-linux-*.so.? --library-path "$libraries" \
      "$(find "$root" -type f -name swift-frontend -print -quit)"
  }

  command -v ktlint >/dev/null || install_conda_tool ktlint ktlint
  command -v kotlinc >/dev/null || install_conda_tool kotlin kotlinc
  command -v swift-frontend >/dev/null || install_swift_frontend
)

install_native_checkers
# The watch codec tests run Swift, which needs the standard library of the unpacked frontend.
export SWIFT_RESOURCE_DIRECTORY=${NATIVE_CHECKERS_DIRECTORY:-/opt/native-checkers}/swift/usr/libexec/swift/lib/swift
