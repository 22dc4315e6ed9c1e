#!/bin/sh
# Xcode build phase. A release build must use https, and loses the App Transport
# Security exception that lets a debug build reach Metro and a local server.
set -e

[ "$CONFIGURATION" = "Release" ] || exit 0

env_file="${ENVFILE:-.env}"
if ! (cd "$SRCROOT/.." && grep -Eq "^API_URL=[\"']?https://" "$env_file"); then
  echo "error: A release build requires an https API_URL in $env_file." >&2
  exit 1
fi

plutil -replace NSAppTransportSecurity -json '{}' "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
