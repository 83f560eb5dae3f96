// Builds both release bundles with Metro and compiles them with hermesc.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 9_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^(dev|test|e2e|server\/(?!trading-rules))\b/;
const HERMESC_PATHS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC = path.join('node_modules/hermes-compiler/hermesc', HERMESC_PATHS[process.platform]);

const runCommand = (command, args) =>
  execFileSync(command, args, { stdio: ['ignore', 'ignore', 'inherit'] });

function checkBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const forbiddenSources = sources
    .map((source) => path.relative('.', source).replaceAll('\\', '/'))
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The bundle for platform=${platform} contains ${forbiddenSources.join(', ')}`);
  }

  runCommand(HERMESC, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  const { size } = statSync(`${bundlePath}.hbc`);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(
      `Bytecode size=${size} for platform=${platform} exceeds MAX_BYTECODE_BYTES=${MAX_BYTECODE_BYTES}`,
    );
  }
  console.log(
    `${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'daric-bundles-'));
try {
  checkBundle('android', outputDirectory);
  checkBundle('ios', outputDirectory);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
