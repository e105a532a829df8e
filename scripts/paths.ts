import path from 'node:path';

/** Right for dist/cli.js too, which lies as deep in the package as this file. */
export const PROJECT_ROOT = path.resolve(__dirname, '..');

/** `WEB_DIR` lets several builds be made, served and tested side by side. */
export const WEB_DIR = path.resolve(process.env.WEB_DIR || path.join(PROJECT_ROOT, 'dist/web'));
