// Bundles both entries for iOS and Android, then checks the contents and the size of the release bundles.
const { execFileSync } = require('node:child_process');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const RELEASE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist/release');
const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist/dev');
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 7_000_000;
const DEV_ONLY_SOURCE = /^\/(dev|test|e2e|benchmarks)\//;

function exportBundles(entryDirectory, outputDirectory, flags) {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const args = ['export', ...flags, ...platformFlags, '--output-dir', outputDirectory, entryDirectory];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
  });
}

function checkReleaseBundle(platform) {
  const { fileMetadata } = JSON.parse(readFileSync(path.join(RELEASE_DIRECTORY, 'metadata.json')));
  const bundlePath = path.join(RELEASE_DIRECTORY, fileMetadata[platform].bundle);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`));
  if (!sources.includes('/App.js')) throw new Error(`The ${platform} source map must list /App.js`);
  const devSources = sources.filter((source) => DEV_ONLY_SOURCE.test(source));
  if (devSources.length > 0) throw new Error(`The ${platform} release bundle contains ${devSources.join(', ')}`);

  const { size } = statSync(bundlePath);
  if (size >= MAX_BYTECODE_BYTES) {
    throw new Error(`The ${platform} release bundle must be under ${MAX_BYTECODE_BYTES} bytes, got ${size}`);
  }
  console.log(`${platform} release bundle: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/`);
}

// Hermes ships no compiler for Linux on Arm.
const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

exportBundles('.', RELEASE_DIRECTORY, ['--source-maps', ...bytecodeFlags]);
exportBundles('dev', DEV_DIRECTORY, ['--no-bytecode']);
PLATFORMS.forEach(checkReleaseBundle);
