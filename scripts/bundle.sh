#!/usr/bin/env bash
# Builds each release bundle with the command that Gradle and Xcode invoke, then compiles it to Hermes bytecode.
set -euo pipefail
export EXPO_NO_TELEMETRY=1 EXPO_OFFLINE=1
output_directory=${1:-build}
case "$(uname)" in Darwin) host=osx-bin ;; *) host=linux64-bin ;; esac
for platform in android ios; do
  mkdir -p "$output_directory/$platform"
  bundle_path="$output_directory/$platform/index.js"
  npx expo export:embed --platform "$platform" --dev false --entry-file index.js \
    --bundle-output "$bundle_path" --assets-dest "$output_directory/$platform"
  "node_modules/hermes-compiler/hermesc/$host/hermesc" -O -w -emit-binary -out "${bundle_path%.js}.hbc" "$bundle_path"
done
