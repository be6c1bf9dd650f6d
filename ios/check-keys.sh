#!/bin/sh
# An Xcode build phase. Without these keys the build would succeed, and the app
# would crash or fail to record.

require_key() {
  if [ -z "$(printenv "$1")" ]; then
    echo "error: Set $1 in ios/Keys.xcconfig. See docs/phone-builds.md." >&2
    exit 1
  fi
}

require_key GOOGLE_MAPS_API_KEY
if [ "$CONFIGURATION" = Release ]; then
  require_key GEOLOCATION_LICENSE_KEY
fi
