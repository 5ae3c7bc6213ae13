#!/usr/bin/env bash
# Checks the Kotlin sources without the Android SDK. See docs/android.md.
# Usage: check-kotlin.sh [--format] [PATH...]
# PATH arguments limit the reported files and the executed tests; --format lets ktlint rewrite those files.
set -euo pipefail
cd "$(dirname "$0")/../.."

export CONDA_PREFIX=${KOTLIN_TOOLS_DIRECTORY:-${XDG_CACHE_HOME:-$HOME/.cache}/nimbo/kotlin-tools}
export JAVA_HOME=$CONDA_PREFIX/lib/jvm PATH=$CONDA_PREFIX/bin:$PATH
junit_class_path=${JUNIT_CLASS_PATH:-/usr/share/java/junit4.jar:/usr/share/java/hamcrest.jar}
source_root=android/app/src

exit_with_error() {
  echo "$1" >&2
  exit 1
}

compile_kotlin() {
  # Language version 2.1 matches kotlinVersion in android/build.gradle.
  kotlinc -J-Xmx2g -J-XX:TieredStopAtLevel=1 -J-XX:+UseSerialGC -language-version 2.1 -api-version 2.1 -jvm-target 17 "$@"
}

check_types() {
  local log_file=$output_directory/kotlinc.log
  compile_kotlin -Xrender-internal-diagnostic-names -nowarn -d "$output_directory/main" "$source_root/main/java" \
    >"$log_file" 2>&1 && return
  grep -qE 'error: \[[A-Z_]+\]' "$log_file" || exit_with_error "kotlinc did not analyze the sources: $(cat "$log_file")"
  npx tsx scripts/android/reportDiagnostics.ts "$log_file" "${selected_files[@]}"
}

run_unit_tests() {
  local test_files test_classes source_list source_files
  mapfile -t test_files < <(printf '%s\n' "${selected_files[@]}" | grep "^$source_root/test/java/.*Test\.kt$")
  source_list=$(npx tsx scripts/android/listJvmSources.ts "${test_files[@]}")
  mapfile -t source_files <<<"$source_list"
  compile_kotlin -Werror -cp "$junit_class_path" -include-runtime -d "$output_directory/tests.jar" "${source_files[@]}"
  if [ ${#test_files[@]} -eq 0 ]; then
    echo 'No JUnit test is among the selected files.'
    return
  fi
  mapfile -t test_classes < <(printf '%s\n' "${test_files[@]}" | sed "s|^$source_root/test/java/||; s|\.kt$||; s|/|.|g")
  java -cp "$output_directory/tests.jar:$junit_class_path" org.junit.runner.JUnitCore "${test_classes[@]}"
}

for executable in kotlinc ktlint; do
  [ -x "$CONDA_PREFIX/bin/$executable" ] ||
    exit_with_error "$CONDA_PREFIX/bin/$executable does not exist. Set KOTLIN_TOOLS_DIRECTORY (see docs/android.md)."
done

ktlint_options=(--relative)
if [ "${1:-}" = --format ]; then
  ktlint_options+=(--format)
  shift
fi
file_list=$(find "${@:-$source_root}" -name '*.kt' -exec realpath --relative-to=. {} +)
[ -n "$file_list" ] || exit_with_error "No Kotlin file was found in: $*"
mapfile -t selected_files <<<"$file_list"

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

echo "ktlint: ${#selected_files[@]} files"
ktlint "${ktlint_options[@]}" "${selected_files[@]}"
echo 'kotlinc: errors that do not depend on the Android SDK'
check_types
echo 'JUnit: Android-free sources'
run_unit_tests
