import assert from 'node:assert/strict';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runTool } from './runTool';

const OUTPUT = '.cache/bundles';
const TOOLING = /^(dev|test|bench|scripts)\/|^src\/.*\.test\.tsx?$/;

/** Hermes publishes no compiler for Linux on Arm. */
const COMPILER_FOLDERS: Record<string, string> = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
};

/** Gradle's defaults, and what Xcode passes given the source map in ios/.xcode.env. */
const RELEASE_FLAGS = ['-O', '-output-source-map'];

function sizeOf(file: string): string {
  return `${(statSync(file).size / 1e6).toFixed(2)} MB`;
}

/** Unminified, as Xcode and Gradle make it for Hermes. */
function makeReleaseBundle(platform: string): string {
  const bundle = path.join(OUTPUT, `${platform}.jsbundle`);
  runTool('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  ]);
  return bundle;
}

function filesIn(bundle: string): string[] {
  const { sections }: { sections: { map: { sources: string[] } }[] } =
    JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  return sections
    .flatMap(({ map }) => map.sources)
    .map(source => path.relative('.', source));
}

function bytecodeSizeOf(bundle: string): string {
  const folder = COMPILER_FOLDERS[`${process.platform}-${process.arch}`];
  if (!folder) {
    return 'not measured (no compiler for this computer)';
  }
  const compiler = require.resolve(`hermes-compiler/hermesc/${folder}/hermesc`);
  const bytecode = `${bundle}.hbc`;
  runTool(compiler, [
    ...RELEASE_FLAGS,
    '-w',
    '-emit-binary',
    '-out',
    bytecode,
    bundle,
  ]);
  return sizeOf(bytecode);
}

mkdirSync(OUTPUT, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundle = makeReleaseBundle(platform);
  const files = filesIn(bundle);
  assert(files.includes('App.tsx'), `The ${platform} bundle lacks the app`);
  const strays = files.filter(file => TOOLING.test(file));
  assert(
    strays.length === 0,
    `The ${platform} bundle contains tooling: ${strays.join(', ')}`,
  );
  console.log(
    `${platform}: ${files.length} modules, none of them tooling; Hermes bytecode ${bytecodeSizeOf(bundle)}`,
  );
}
