#!/usr/bin/env node
import { WEB_DIR } from './paths';
import { runCommand } from './run-command';
import { DEFAULT_PORT, parsePort } from './serve/port';
import { serveWeb } from './serve/serve-web';

const USAGE = `Usage:
  creator-revenue                  Serve the app on this computer and print its address
  creator-revenue probe <type> …   Sync one source and print its figures (see probe --help)
  creator-revenue --help           Show this text

Environment:
  PORT      The port to serve on (default ${DEFAULT_PORT}; 0 picks a free one)
  WEB_DIR   Serve the web build in this folder instead`;

runCommand(async ([command, ...args]) => {
  switch (command) {
    case undefined: {
      const { url } = await serveWeb(WEB_DIR, parsePort(process.env.PORT));
      console.log(`Creator Revenue is running at ${url}\nPress Ctrl+C to stop.`);
      return 0;
    }
    case 'probe': {
      const { runProbe } = await import('./probe/run-probe');
      return runProbe(args);
    }
    case '--help':
    case '-h':
      console.log(USAGE);
      return 0;
    default:
      console.error(`Unknown command: ${command}\n\n${USAGE}`);
      return 2;
  }
});
