#!/bin/bash
# An Xcode build phase: writes what differs between builds into the built Info.plist.
set -e
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
cd "$SRCROOT/.."

plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
key=$("$NODE_BINARY" -p "require('./build-settings').readSettings().BUGSNAG_API_KEY")
plutil -replace bugsnag.apiKey -string "$key" "$plist"

# Only a debug build may speak plain HTTP, to Metro and the dev server.
if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$plist"
fi
