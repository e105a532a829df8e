#!/usr/bin/env bash
# Runs a command from the project's root with Swift's tools on PATH. Give it relative paths.
set -euo pipefail
source "$(dirname "$0")/swift-root.sh"
cd "$(dirname "$0")/../.."

if command -v swift >/dev/null; then exec "$@"; fi

if [[ ! -f "$SWIFT_READY" ]]; then
  echo "Swift is missing. Put swift on PATH or, on Debian, run scripts/native/install-swift.sh as root." >&2
  exit 1
fi

namespace=(--mount)
[[ "$EUID" == 0 ]] || namespace+=(--map-root-user)

# The mounts end with the command. Swift finds its own libraries through /proc.
exec unshare "${namespace[@]}" bash -ec '
  root="$1"
  shift
  mount --rbind /proc "$root/proc"
  mount --rbind /dev "$root/dev"
  mount -t tmpfs tmpfs "$root/tmp"
  mount --bind . "$root/mnt"
  PATH="$PATH:/usr/sbin" exec chroot "$root" \
    env -i --chdir=/mnt HOME=/tmp LANG=C.UTF-8 PATH=/usr/bin "$@"
' with-swift "$SWIFT_ROOT" "$@"
