# Where install-swift.sh puts Debian's toolchain, and the file that marks it complete.
SWIFT_ROOT="${SWIFT_ROOT:-/var/cache/creator-revenue/swift}"
SWIFT_READY="$SWIFT_ROOT/.ready"
