// npm runs `prepare` to pack this package, to install it from git, and after every install in a
// checkout. Only the first two need the ready-built command.
import { spawnSync } from 'node:child_process';

const { npm_command: command, npm_config_local_prefix: installRoot } = process.env;
const isInstallInCheckout = installRoot === process.cwd() && !['pack', 'publish'].includes(command);

if (!isInstallInCheckout) {
  // Standard output is left to `npm pack`, which prints the tarball's name there.
  const build = spawnSync('npm run build -- web cli', {
    shell: true,
    stdio: ['ignore', process.stderr, process.stderr],
  });
  process.exitCode = build.status ?? 1;
}
