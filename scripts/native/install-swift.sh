#!/usr/bin/env bash
# Installs Debian 13's Swift in a folder of its own, since it needs a newer glibc than Debian 12's.
# Run as root. Does nothing where Swift is on PATH or the folder is complete.
set -euo pipefail
source "$(dirname "$0")/swift-root.sh"

if command -v swift >/dev/null || [[ -f "$SWIFT_READY" ]]; then exit 0; fi

export DEBIAN_FRONTEND=noninteractive
apt-get update -qq
apt-get install -y -qq --no-install-recommends debootstrap debian-archive-keyring

# Built beside its final place, so that an interrupted run leaves nothing that looks usable.
mkdir -p "$(dirname "$SWIFT_ROOT")"
staging="$(mktemp -d "$SWIFT_ROOT.XXXXXX")"
trap 'rm -rf --one-file-system "$staging"' EXIT
chmod 755 "$staging"

debootstrap --variant=minbase trixie "$staging" >/dev/null
cp -L /etc/hosts /etc/resolv.conf "$staging/etc/"
apt-config dump | grep -iE '^Acquire::https?::Proxy' >"$staging/etc/apt/apt.conf.d/proxy" || true
chroot "$staging" sh -ec '
  apt-get -o Acquire::Retries=3 update -qq
  apt-get -o Acquire::Retries=3 install -y -qq --no-install-recommends \
    swiftlang libc6-dev libstdc++-14-dev tzdata git >/dev/null
  apt-get clean'

touch "$staging/$(basename "$SWIFT_READY")"
mv -T "$staging" "$SWIFT_ROOT"
