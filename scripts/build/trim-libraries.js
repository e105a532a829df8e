const { readFileSync } = require('node:fs');
const path = require('node:path');

const { buildSync } = require('esbuild');
const { globSync } = require('tinyglobby');

const CHART = 'node_modules/react-native-gifted-charts/dist';

/** Libraries with no deep imports, and all the code that may import each. */
const USERS = {
  valibot: ['{app,components,hooks,lib,modules,stores}/**/*.{ts,tsx}'],
  'gifted-charts-core': [
    `${CHART}/{LineChart/index,utils/index,Components/lineSvg}.js`,
    `${CHART}/Components/{BarAndLineChartsWrapper,common}/*.js`,
  ],
};

function trim(root, name) {
  const outfile = path.join(root, 'node_modules/.trimmed', `${name}.js`);
  const bundle = (names, options) =>
    buildSync({
      stdin: { contents: `export ${names} from '${name}';`, resolveDir: root },
      bundle: true,
      format: 'esm',
      external: ['react', 'react-native'],
      outfile,
      ...options,
    });
  const [{ exports }] = Object.values(
    bundle('*', { write: false, metafile: true }).metafile.outputs
  );
  // Any mention keeps an export, even in a comment, so that none in use can be lost.
  const words = new Set(
    globSync(USERS[name], { cwd: root, absolute: true })
      .map((file) => readFileSync(file, 'utf8'))
      .flatMap((code) => (code.includes(name) ? code.match(/\w+/g) : []))
  );
  bundle(`{ ${exports.filter((it) => words.has(it))} }`);
  return outfile;
}

/**
 * Metro cannot shake a phone's bundle without losing NativeWind's styles, so esbuild shakes these
 * libraries alone. The web build uses the same copies, which puts them under the browser tests.
 */
function trimLibraries(root) {
  return new Map(Object.keys(USERS).map((name) => [name, trim(root, name)]));
}

module.exports = { trimLibraries };
