// npm runs `prepare` to pack this package, to install it from git, and after every install in a
// checkout. Only the first two need the ready-built command.
import { spawnSync } from 'node:child_process';

const isInstallInCheckout =
  process.env.npm_config_local_prefix === process.cwd() &&
  !['pack', 'publish'].includes(process.env.npm_command);

if (!isInstallInCheckout) {
  // Standard output is left to `npm pack`, which prints the tarball's name there.
  const build = spawnSync('npm run build -- web cli --if-stale', {
    shell: true,
    stdio: ['ignore', process.stderr, process.stderr],
  });
  process.exitCode = build.status ?? 1;
}
